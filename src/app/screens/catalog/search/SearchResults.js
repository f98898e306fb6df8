import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {useFilteredItems} from 'app/components/filters/useFilteredItems';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {NoMatches} from 'app/components/search/NoMatches';
import {selectGlobalSearchIndex} from 'app/store/browseSelectors';
import {removeFilters} from 'core/browse/filters';
import {countResultsByKind, filterResults, getResultKind} from 'core/search/catalogResults';
import {searchItems} from 'core/search/searchItems';
import {HiddenResultsBanner} from './HiddenResultsBanner';
import {ResultFilterBar} from './ResultFilterBar';
import {ResultList} from './ResultList';

/** The results of a query, searched on every render that changes it. `resultListProps` are the list's ref and its `onOpen` callbacks. */
export function SearchResults({queryText, filters, onChangeFilters, onClearSearch, ...resultListProps}) {
    const index = useSelector(selectGlobalSearchIndex);
    const [selectedKind, setSelectedKind] = useState(null);

    const allResults = useMemo(() => searchItems(index, queryText), [index, queryText]);
    const {filteredItems: results, suggestion} = useFilteredItems(allResults, filters, filterResults);
    const kindCounts = useMemo(() => countResultsByKind(results), [results]);
    // While the selected kind has no result, every kind is shown.
    const kind = kindCounts.some((kindCount) => kindCount.kind === selectedKind) ? selectedKind : null;
    const visibleResults = useMemo(() => (kind === null ? results : results.filter((result) => getResultKind(result) === kind)), [results, kind]);

    const handleRemoveFilters = (removedFilters) => onChangeFilters(removeFilters(filters, removedFilters));

    return (
        <>
            {(allResults.length > 0 || filters.length > 0) && (
                <ResultFilterBar
                    kind={kind}
                    kindCounts={kindCounts}
                    filters={filters}
                    resultCount={visibleResults.length}
                    onChangeKind={setSelectedKind}
                    onChangeFilters={onChangeFilters}
                />
            )}
            {results.length > 0 ? (
                <ResultList
                    results={visibleResults}
                    queryText={queryText}
                    searchKey={JSON.stringify([queryText, kind, filters])}
                    footer={kind === null && suggestion ? <HiddenResultsBanner suggestion={suggestion} onRemoveFilters={handleRemoveFilters} /> : null}
                    {...resultListProps}
                />
            ) : (
                <ScreenScrollView keyboardDismissMode="on-drag">
                    <NoMatches queryText={queryText} suggestion={suggestion} onRemoveFilters={handleRemoveFilters} onClearSearch={onClearSearch} />
                </ScreenScrollView>
            )}
        </>
    );
}
