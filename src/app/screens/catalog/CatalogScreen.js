import {useRef, useState} from 'react';
import {CatalogGate} from 'app/components/CatalogGate';
import {Screen} from 'app/components/Screen';
import {StatusBanner} from 'app/components/StatusBanner';
import {getApplicableFilters} from 'core/browse/filters';
import {BrowseView} from './browse/BrowseView';
import {CatalogHeader} from './CatalogHeader';
import {CatalogSkeleton} from './CatalogSkeleton';
import {SearchBar} from './search/SearchBar';
import {SearchResults} from './search/SearchResults';
import {SearchSuggestions} from './search/SearchSuggestions';

/**
 * The Catalog tab: segments to browse and, once the search field has had the focus, one search across all of them.
 * `listRef` receives whichever list is showing. `isFocused` is false while another screen covers this one.
 */
export function CatalogScreen({listRef, isFocused, onOpenEntry, onOpenAffiliation, onOpenErrata, onOpenRule, onOpenWhatChanged, onOpenCollection}) {
    const [segment, setSegment] = useState('character');
    const [filters, setFilters] = useState([]);
    const [isSearching, setIsSearching] = useState(false);
    const [queryText, setQueryText] = useState('');
    const [scrollAnchors] = useState(() => new Map());
    const inputRef = useRef(null);
    const hasQuery = queryText.trim() !== '';

    function startSearch() {
        if (!isSearching) {
            // A search applies every filter, so those that this segment does not show must not carry over.
            setFilters(getApplicableFilters(filters, segment));
            setIsSearching(true);
        }
    }

    function cancelSearch() {
        setIsSearching(false);
        setQueryText('');
    }

    function clearSearch() {
        setQueryText('');
        inputRef.current.focus();
    }

    return (
        <Screen>
            {!isSearching && <CatalogHeader onOpenWhatChanged={onOpenWhatChanged} />}
            {!isSearching && <StatusBanner />}
            <CatalogGate skeleton={<CatalogSkeleton />}>
                <SearchBar
                    inputRef={inputRef}
                    queryText={queryText}
                    isSearching={isSearching}
                    isScreenFocused={isFocused}
                    onChangeText={setQueryText}
                    onStart={startSearch}
                    onCancel={cancelSearch}
                />
                {isSearching && !hasQuery && <SearchSuggestions listRef={listRef} filters={filters} onChangeFilters={setFilters} onSelect={setQueryText} />}
                {isSearching && hasQuery && (
                    <SearchResults
                        listRef={listRef}
                        queryText={queryText}
                        filters={filters}
                        onClearSearch={clearSearch}
                        onChangeFilters={setFilters}
                        onOpenEntry={onOpenEntry}
                        onOpenAffiliation={onOpenAffiliation}
                        onOpenErrata={onOpenErrata}
                        onOpenRule={onOpenRule}
                    />
                )}
                {!isSearching && (
                    <BrowseView
                        listRef={listRef}
                        segment={segment}
                        filters={filters}
                        scrollAnchors={scrollAnchors}
                        onChangeSegment={setSegment}
                        onChangeFilters={setFilters}
                        onOpenEntry={onOpenEntry}
                        onOpenCollection={onOpenCollection}
                    />
                )}
            </CatalogGate>
        </Screen>
    );
}
