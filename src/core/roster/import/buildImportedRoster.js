import {MAX_ROSTER_LIST_LENGTH} from 'server/domain/limits';
import {createRosterContent} from '../rosterContent';
import {inferAffiliationId, inferFormatId} from './inferRosterSettings';

/** Returns the entry that an item imports: null if the player left it out, and undefined if it has no choice and no single candidate. */
function getChosenEntry({candidates}, choice) {
    return choice === undefined && candidates.length === 1 ? candidates[0] : choice;
}

/**
 * Applies the player's answers to the result of `readRosterText`. Cards beyond the format's limits are kept, for the editor to flag.
 *
 * @param {Object<number, ?import('core/catalog/entries').Entry>} choices The answers, by index in `items`. An entry also replaces a skipped item.
 * @returns {{content: object, skippedItems: {sourceText: string, skipReason: string}[], unansweredCount: number}}
 *     `skipReason` may also be `repeated` or `list_full`.
 */
export function buildImportedRoster({name, items}, choices, catalog) {
    const entriesByType = {character: [], tactic: [], crisis: []};
    const importedKeys = new Set();
    const skippedItems = [];
    let unansweredCount = 0;

    items.forEach((item, index) => {
        const entry = getChosenEntry(item, choices[index]);
        if (!entry && item.skipReason) {
            skippedItems.push({sourceText: item.sourceText, skipReason: item.skipReason});
        } else if (!entry) {
            unansweredCount += entry === undefined ? 1 : 0;
        } else if (importedKeys.has(entry.key)) {
            skippedItems.push({sourceText: entry.name, skipReason: 'repeated'});
        } else if (entriesByType[entry.type].length === MAX_ROSTER_LIST_LENGTH) {
            skippedItems.push({sourceText: entry.name, skipReason: 'list_full'});
        } else {
            importedKeys.add(entry.key);
            entriesByType[entry.type].push(entry);
        }
    });
    return {content: createContent(name, entriesByType, catalog), skippedItems, unansweredCount};
}

function createContent(name, {character: characters, tactic: tactics, crisis: crises}, catalog) {
    const content = createRosterContent({
        name,
        affiliationId: inferAffiliationId(characters, tactics),
        characterRefs: characters.map(({id, isCustom}) => ({id, custom: Boolean(isCustom)})),
        tacticCardIds: tactics.map(({id}) => id),
        crisisCardIds: crises.map(({id}) => id),
        catalogVersion: catalog.version,
    });
    const customEntriesById = new Map(characters.filter(({isCustom}) => isCustom).map((entry) => [entry.id, entry]));
    return {...content, formatId: inferFormatId(content, catalog, customEntriesById)};
}
