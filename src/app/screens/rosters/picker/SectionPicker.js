import Layers from 'lucide-react-native/icons/layers';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {EmptyState} from 'app/components/EmptyState';
import {FilterBar} from 'app/components/filters/FilterBar';
import {useFilteredItems} from 'app/components/filters/useFilteredItems';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {NoMatches} from 'app/components/search/NoMatches';
import {SearchField} from 'app/components/SearchField';
import {selectCatalog} from 'app/store/catalogSlice';
import {selectCustomEntries} from 'app/store/customCardSelectors';
import {SCREEN_MARGIN} from 'app/theme/tokens';
import {removeFilters} from 'core/browse/filters';
import {mergeByName} from 'core/catalog/nameOrder';
import {ENTRY_TYPE_BY_SECTION, listSectionEntries} from 'core/roster/entryReferences';
import {searchEntries} from 'core/search/searchEntries';
import {PickerList} from './PickerList';

/** The section already fixes a crisis's card type. */
const CRISIS_FACETS = ['threatLimit', 'owned'];

/** A full section takes a card only after one is removed, so its cards are listed first. */
function listPinnedKeys({sections, limits}, section) {
    return sections[section].length >= limits[section] ? sections[section].map(({entry}) => entry.key) : [];
}

/** The search field, filters and cards of one roster section. */
export function SectionPicker({roster, section, ...listProps}) {
    const {t} = useTranslation('rosters');
    const catalog = useSelector(selectCatalog);
    const customEntries = useSelector(selectCustomEntries);
    const [queryText, setQueryText] = useState('');
    const [filters, setFilters] = useState([]);
    // Read once, so that no row moves when it is tapped.
    const [pinnedKeys] = useState(() => listPinnedKeys(roster, section));
    const entryType = ENTRY_TYPE_BY_SECTION[section];

    const entries = useMemo(
        () => mergeByName(listSectionEntries(section, catalog), section === 'characters' ? customEntries : []),
        [section, catalog, customEntries],
    );
    const matchingEntries = useMemo(() => searchEntries(entries, queryText), [entries, queryText]);
    const {filteredItems, suggestion} = useFilteredItems(matchingEntries, filters);

    if (entries.length === 0) {
        return (
            <ScreenScrollView>
                <EmptyState icon={Layers} title={t('picker.emptyTitle')} message={t('picker.emptyMessage')} />
            </ScreenScrollView>
        );
    }
    return (
        <>
            <View style={styles.controls}>
                <SearchField value={queryText} onChangeText={setQueryText} placeholder={t(`picker.search.${section}`)} style={styles.searchField} />
                <FilterBar
                    entryType={entryType}
                    facets={entryType === 'crisis' ? CRISIS_FACETS : undefined}
                    entries={matchingEntries}
                    filters={filters}
                    resultCount={filteredItems.length}
                    onChange={setFilters}
                />
            </View>
            {filteredItems.length > 0 ? (
                <PickerList
                    roster={roster}
                    section={section}
                    entries={filteredItems}
                    pinnedKeys={pinnedKeys}
                    queryText={queryText}
                    filters={filters}
                    {...listProps}
                />
            ) : (
                <ScreenScrollView>
                    <NoMatches
                        queryText={queryText}
                        suggestion={suggestion}
                        onRemoveFilters={(removedFilters) => setFilters(removeFilters(filters, removedFilters))}
                        onClearSearch={() => setQueryText('')}
                    />
                </ScreenScrollView>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    controls: {paddingBottom: 5, gap: 5},
    searchField: {marginHorizontal: SCREEN_MARGIN},
});
