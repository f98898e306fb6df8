import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {useSelector, useStore} from 'react-redux';
import {Chip} from 'app/components/Chip';
import {ChipGroup} from 'app/components/ChipGroup';
import {ActiveFilterChips} from 'app/components/filters/ActiveFilterChips';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {Section} from 'app/components/Section';
import {Text} from 'app/components/Text';
import {selectGlobalSearchIndex} from 'app/store/browseSelectors';
import {selectCatalog} from 'app/store/catalogSlice';
import {listFacetOptions} from 'core/browse/listFacetOptions';
import {RecentSearches} from './RecentSearches';

const SUGGESTED_KEYWORD_COUNT = 8;

/** What the search shows before the first keystroke. */
export function SearchSuggestions({listRef, filters, onChangeFilters, onSelect}) {
    const {t} = useTranslation('catalog');
    const store = useStore();
    const {entries} = useSelector(selectCatalog);
    const keywordOptions = useMemo(() => listFacetOptions('keyword', entries).slice(0, SUGGESTED_KEYWORD_COUNT), [entries]);

    // The index is built while the keyboard opens, so that neither this view nor the first keystroke waits for it.
    useEffect(() => {
        const timeoutId = setTimeout(() => selectGlobalSearchIndex(store.getState()));
        return () => clearTimeout(timeoutId);
    }, [store]);

    function selectSearch(queryText) {
        Keyboard.dismiss();
        onSelect(queryText);
    }

    return (
        <ScreenScrollView ref={listRef} keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
            {filters.length > 0 && (
                <ChipGroup>
                    <ActiveFilterChips filters={filters} onChange={onChangeFilters} />
                </ChipGroup>
            )}
            <RecentSearches onSelect={selectSearch} />
            {keywordOptions.length > 0 && (
                <Section title={t('search.keywords')}>
                    <ChipGroup>
                        {keywordOptions.map(({value}) => (
                            <Chip key={value} label={value} onPress={() => selectSearch(value)} />
                        ))}
                    </ChipGroup>
                </Section>
            )}
            <Text variant="caption" color="textSecondary">
                {t('search.hint')}
            </Text>
        </ScreenScrollView>
    );
}

const styles = StyleSheet.create({
    content: {paddingTop: 10},
});
