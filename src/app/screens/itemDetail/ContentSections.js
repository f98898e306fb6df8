import {EntrySection} from 'app/components/entryDetail/EntrySection';
import {NoOwnedMatches} from 'app/components/filters/NoOwnedMatches';
import {OwnedOnlyChip} from 'app/components/filters/OwnedOnlyChip';
import {useOwnedFilter} from 'app/components/filters/useOwnedFilter';

/** Lists `sections`, each `{title, entries}`, under an "Owned only" filter. Renders `emptyState` when no section has an entry. */
export function ContentSections({sections, emptyState, onOpenEntry}) {
    const {isOwnedOnly, isEntryListed, toggleOwnedOnly} = useOwnedFilter();
    const allEntries = sections.flatMap(({entries}) => entries);

    if (allEntries.length === 0) {
        return emptyState;
    }
    return (
        <>
            <OwnedOnlyChip isChecked={isOwnedOnly} onPress={toggleOwnedOnly} />
            {sections.map(({title, entries}) => (
                <EntrySection key={title} title={title} entries={entries.filter(isEntryListed)} onOpenEntry={onOpenEntry} />
            ))}
            {!allEntries.some(isEntryListed) && <NoOwnedMatches hiddenCount={allEntries.length} onRemoveFilter={toggleOwnedOnly} />}
        </>
    );
}
