import {createCardEntry, createCharacterEntry, createEntry, getEntry} from 'core/catalog/entries';
import {SECTION_BY_CARD_KIND} from 'server/domain/rosterFormats';

export const ENTRY_TYPE_BY_SECTION = {characters: 'character', tactics: 'tactic', secure: 'crisis', extract: 'crisis'};

/** Returns the roster section of a character, tactic or crisis entry. */
export function getEntrySection(entry) {
    return entry.type === 'character' ? 'characters' : SECTION_BY_CARD_KIND[entry.row.kind];
}

/** @returns {import('server/domain/rosterReferences').RosterReference} */
export function getEntryReference(entry) {
    return {section: getEntrySection(entry), id: entry.id, isCustom: Boolean(entry.isCustom)};
}

/** Returns the catalog entries that a roster can hold, which excludes a character without a stat card. */
export function listRosterEntries({entriesByType}) {
    return [...entriesByType.character, ...entriesByType.tactic, ...entriesByType.crisis].filter(({cardId}) => cardId !== null);
}

/** Returns the catalog entries that a roster can hold in `section`. */
export function listSectionEntries(section, catalog) {
    return listRosterEntries(catalog).filter((entry) => getEntrySection(entry) === section);
}

/**
 * Returns the entry that `reference` names. The entry of a retired card has no `cardId`.
 * That of a deleted custom card, or of an id that the catalog never had, also has an empty `name`.
 */
export function getReferenceEntry(reference, catalog, customEntriesById) {
    const entry = reference.isCustom ? customEntriesById.get(reference.id) : (findCurrentEntry(reference, catalog) ?? findRetiredEntry(reference, catalog));
    return entry ?? createEntry(ENTRY_TYPE_BY_SECTION[reference.section], {id: reference.id, name: ''});
}

function findCurrentEntry({section, id}, catalog) {
    return section === 'characters' ? getEntry(catalog, 'character', id) : catalog.entriesByCardId.get(id);
}

function findRetiredEntry({section, id}, catalog) {
    const isCharacter = section === 'characters';
    const row = (isCharacter ? catalog.retiredCharactersById : catalog.retiredCardsById).get(id);
    if (!row) {
        return undefined;
    }
    return {...(isCharacter ? createCharacterEntry(row, catalog) : createCardEntry(row, catalog)), cardId: null};
}
