import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {FilterBar} from 'app/components/filters/FilterBar';
import {useFilteredItems} from 'app/components/filters/useFilteredItems';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {selectIsGrouped, selectSortOrder} from 'app/store/browseSlice';
import {selectCatalog} from 'app/store/catalogSlice';
import {getApplicableFilters, removeFilters} from 'core/browse/filters';
import {canGroupByAffiliation, groupByAffiliation} from 'core/browse/groupEntries';
import {applySortOrder, resolveSortOrder} from 'core/browse/sortEntries';
import {EmptySegment} from './EmptySegment';
import {EntryList} from './EntryList';
import {SegmentTabs} from './SegmentTabs';
import {SortHeader} from './SortHeader';
import {SortSheet} from './SortSheet';
import {useColumnCount} from './useColumnCount';

/** One segment of the catalog. `filters` also holds those of other segments, which this view keeps but neither shows nor applies. */
export function BrowseView({listRef, segment, filters, scrollAnchors, onChangeSegment, onChangeFilters, onOpenEntry, onOpenCollection}) {
    const {entriesByType, affiliationsById} = useSelector(selectCatalog);
    const sortOrder = resolveSortOrder(useSelector(selectSortOrder), segment);
    const isGrouped = useSelector(selectIsGrouped) && canGroupByAffiliation(segment);
    const columnCount = useColumnCount();
    const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);

    const segmentFilters = useMemo(() => getApplicableFilters(filters, segment), [filters, segment]);
    const sortedEntries = useMemo(() => applySortOrder(entriesByType[segment], sortOrder), [entriesByType, segment, sortOrder]);
    const {filteredItems: entries, suggestion} = useFilteredItems(sortedEntries, segmentFilters);
    const groups = useMemo(
        () => (isGrouped ? groupByAffiliation(entries, affiliationsById, segmentFilters) : [{entries}]),
        [isGrouped, entries, affiliationsById, segmentFilters],
    );

    // The position outlives a search, another segment and a change of layout, but not a change of order or filters.
    const listKey = JSON.stringify([segment, sortOrder, isGrouped, segmentFilters]);
    const scrollAnchor = scrollAnchors.get(segment);

    return (
        <>
            <SegmentTabs segment={segment} onChange={onChangeSegment} />
            <View style={styles.filterBar}>
                <FilterBar
                    entryType={segment}
                    entries={sortedEntries}
                    filters={segmentFilters}
                    resultCount={entries.length}
                    onChange={(nextFilters) => onChangeFilters([...removeFilters(filters, segmentFilters), ...nextFilters])}
                />
            </View>
            {entries.length > 0 ? (
                <EntryList
                    key={`${listKey}:${columnCount}`}
                    listRef={listRef}
                    groups={groups}
                    columnCount={columnCount}
                    initialAnchorKey={scrollAnchor?.listKey === listKey ? scrollAnchor.anchorKey : null}
                    onAnchorChange={(anchorKey) => scrollAnchors.set(segment, {listKey, anchorKey})}
                    header={<SortHeader segment={segment} entryCount={entries.length} sortOrder={sortOrder} onSortPress={() => setIsSortSheetOpen(true)} />}
                    onOpenEntry={onOpenEntry}
                />
            ) : (
                <ScreenScrollView>
                    <EmptySegment
                        segment={segment}
                        suggestion={suggestion}
                        onRemoveFilters={(removedFilters) => onChangeFilters(removeFilters(filters, removedFilters))}
                        onOpenCollection={onOpenCollection}
                    />
                </ScreenScrollView>
            )}
            <SortSheet isOpen={isSortSheetOpen} segment={segment} sortOrder={sortOrder} onClose={() => setIsSortSheetOpen(false)} />
        </>
    );
}

const styles = StyleSheet.create({
    filterBar: {paddingTop: 8},
});
