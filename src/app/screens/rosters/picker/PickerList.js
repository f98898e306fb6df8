import {useCallback, useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {PanelItem} from 'app/components/PanelItem';
import {RecyclerList} from 'app/components/RecyclerList';
import {SectionHeader} from 'app/components/SectionHeader';
import {selectCatalog} from 'app/store/catalogSlice';
import {selectCustomEntriesById} from 'app/store/customCardSelectors';
import {SCREEN_MARGIN} from 'app/theme/tokens';
import {hasReference} from 'core/roster/editRoster';
import {getEntryReference} from 'core/roster/entryReferences';
import {groupPickerEntries} from 'core/roster/groupPickerEntries';
import {findCardProblem, isRestricted} from 'server/domain/rosterValidation';
import {describeCardProblem} from '../describeRoster';
import {useRosterEdits} from '../useRosterEdits';
import {PickerRow} from './PickerRow';

const getRowKey = ({key}) => key;
const getRowType = ({entry}) => (entry ? 'entry' : 'header');

/** Search results keep their rank, so they are not grouped. A single group needs no header. */
function listRows(entries, affiliationId, pinnedKeys, isSearching) {
    const groups = isSearching ? [{entries}] : groupPickerEntries(entries, affiliationId, pinnedKeys);
    return groups.flatMap((group) => [
        ...(groups.length > 1 ? [{key: group.id, groupId: group.id}] : []),
        ...group.entries.map((entry, index) => ({key: entry.key, entry, isFirst: index === 0, isLast: index === group.entries.length - 1})),
    ]);
}

export function PickerList({workingCopy: {id, content}, roster, section, entries, pinnedKeys, queryText, filters, onOpenEntry}) {
    const {t} = useTranslation('rosters');
    const catalog = useSelector(selectCatalog);
    const customEntriesById = useSelector(selectCustomEntriesById);
    const {toggleItem} = useRosterEdits(id);
    const listRef = useRef(null);
    const isSearching = queryText.trim() !== '';
    const rows = useMemo(() => listRows(entries, content.affiliationId, pinnedKeys, isSearching), [entries, content.affiliationId, pinnedKeys, isSearching]);
    const openEntry = useCallback(
        (entry) =>
            onOpenEntry(
                entry,
                rows.flatMap((row) => row.entry ?? []),
            ),
        [onOpenEntry, rows],
    );

    useEffect(() => {
        listRef.current.scrollToOffset({offset: 0, animated: false});
    }, [queryText, filters]);

    function renderRow({item: {groupId, entry, isFirst, isLast}, index}) {
        if (groupId) {
            const title = t(`picker.groups.${groupId}`, {context: section, affiliation: roster.affiliation?.name});
            return <SectionHeader title={title} style={index > 0 && styles.laterHeader} />;
        }
        const reference = getEntryReference(entry);
        const problem = findCardProblem(reference, content, catalog, customEntriesById);
        return (
            <PanelItem isFirst={isFirst} isLast={isLast}>
                <PickerRow
                    entry={entry}
                    queryText={queryText}
                    affiliationId={content.affiliationId}
                    isSelected={hasReference(content, reference)}
                    isRestricted={isRestricted(reference, roster.format, catalog)}
                    problemText={problem && describeCardProblem(problem, roster.format, catalog, t)}
                    onToggle={toggleItem}
                    onOpen={openEntry}
                />
            </PanelItem>
        );
    }

    return (
        <RecyclerList
            ref={listRef}
            data={rows}
            keyExtractor={getRowKey}
            getItemType={getRowType}
            renderItem={renderRow}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN},
    laterHeader: {paddingTop: 16},
});
