import {useCallback, useImperativeHandle, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {EntryRow} from 'app/components/EntryRow';
import {PanelItem} from 'app/components/PanelItem';
import {RecyclerList} from 'app/components/RecyclerList';
import {useSyncRefreshControl} from 'app/sync/useSyncRefreshControl';
import {GAP, SCREEN_MARGIN} from 'app/theme/tokens';
import {createListItems} from './createListItems';
import {GroupHeader} from './GroupHeader';
import {TileLine} from './TileLine';

const getItemKey = ({keys}) => keys[0];
const getItemType = ({type}) => type;

/** The virtualized list or grid of a segment. An anchor key names its first visible item, and is null at the top. */
export function EntryList({listRef, groups, columnCount, header, initialAnchorKey, onAnchorChange, onOpenEntry}) {
    const refreshControl = useSyncRefreshControl();
    const items = useMemo(() => createListItems(groups, columnCount), [groups, columnCount]);
    const headerIndexes = useMemo(() => items.flatMap(({type}, index) => (type === 'header' ? [index] : [])), [items]);
    const [initialIndex] = useState(() => items.findIndex(({keys}) => keys.includes(initialAnchorKey)));

    // A scroll event can arrive after this list unmounts, when `listRef` already holds the next segment's list.
    const ownListRef = useRef(null);
    useImperativeHandle(listRef, () => ownListRef.current);

    function reportAnchor() {
        if (ownListRef.current) {
            const index = ownListRef.current.getFirstVisibleIndex();
            onAnchorChange(index > 0 ? items[index]?.keys[0] : null);
        }
    }

    const renderItem = useCallback(
        ({item}) => {
            const handlePress = (entry) => onOpenEntry(entry, item.groupEntries);
            switch (item.type) {
                case 'header':
                    return <GroupHeader affiliationId={item.affiliationId} entryCount={item.entryCount} />;
                case 'tiles':
                    return <TileLine entries={item.entries} columnCount={columnCount} onPress={handlePress} />;
                default:
                    return (
                        <PanelItem isFirst={item.isFirst} isLast={item.isLast} style={[styles.row, item.isLast && styles.lastRow]}>
                            <EntryRow testID="catalog-entry" entry={item.entries[0]} onPress={handlePress} />
                        </PanelItem>
                    );
            }
        },
        [columnCount, onOpenEntry],
    );

    return (
        <RecyclerList
            isScrollAnchored
            ref={ownListRef}
            data={items}
            renderItem={renderItem}
            keyExtractor={getItemKey}
            getItemType={getItemType}
            ListHeaderComponent={header}
            stickyHeaderIndices={headerIndexes.length > 0 ? headerIndexes : undefined}
            initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
            onLoad={() => onAnchorChange(initialAnchorKey)}
            onScroll={reportAnchor}
        />
    );
}

const styles = StyleSheet.create({
    content: {paddingBottom: SCREEN_MARGIN - GAP},
    row: {marginHorizontal: SCREEN_MARGIN},
    lastRow: {marginBottom: GAP},
});
