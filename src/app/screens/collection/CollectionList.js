import {useCallback, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {PanelItem} from 'app/components/PanelItem';
import {RecyclerList} from 'app/components/RecyclerList';
import {useSyncRefreshControl} from 'app/sync/useSyncRefreshControl';
import {GAP, SCREEN_MARGIN} from 'app/theme/tokens';
import {BoxSetRow} from './BoxSetRow';
import {CollectionControls} from './CollectionControls';
import {CollectionEmptyState} from './CollectionEmptyState';
import {CollectionOverview} from './CollectionOverview';
import {QuantityRow} from './QuantityRow';
import {useListedEntries} from './useListedEntries';

const INITIAL_OPTIONS = {itemType: 'box', ownershipFilter: 'all', queryText: '', isSearching: false};

const getEntryKey = (entry) => entry.key;

export function CollectionList({listRef, isFocused, onOpenEntry, onOpenCustomCards}) {
    const [options, setOptions] = useState(INITIAL_OPTIONS);
    const {entries, countsByFilter} = useListedEntries(options);
    const refreshControl = useSyncRefreshControl();

    const updateOptions = (changes) => setOptions((currentOptions) => ({...currentOptions, ...changes}));

    // Without the overview above it, the search field of a scrolled list would be off the screen.
    useEffect(() => {
        if (options.isSearching) {
            listRef.current.scrollToOffset({offset: 0, animated: false});
        }
    }, [listRef, options.isSearching]);

    const renderRow = useCallback(
        ({item: entry, index}) => {
            const Row = entry.type === 'boxSet' ? BoxSetRow : QuantityRow;
            return (
                <PanelItem isFirst={index === 0} isLast={index === entries.length - 1}>
                    <Row entry={entry} queryText={options.queryText} onOpenEntry={onOpenEntry} />
                </PanelItem>
            );
        },
        [entries.length, options.queryText, onOpenEntry],
    );

    // A search hides the overview, which leaves the room above the keyboard to the results.
    const header = (
        <View style={styles.header}>
            {!options.isSearching && <CollectionOverview onOpenCustomCards={onOpenCustomCards} />}
            <CollectionControls options={options} countsByFilter={countsByFilter} isFocused={isFocused} onChange={updateOptions} />
        </View>
    );

    return (
        <RecyclerList
            ref={listRef}
            data={entries}
            keyExtractor={getEntryKey}
            renderItem={renderRow}
            ListHeaderComponent={header}
            ListEmptyComponent={<CollectionEmptyState options={options} hiddenCount={countsByFilter.all} onChange={updateOptions} />}
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN},
    header: {gap: GAP},
});
