import {createBoxSetEntry, createCardEntry, createCharacterEntry, createMiniatureEntry} from './entries';
import {TABLE_NAMES} from './snapshot';

/**
 * Builds the catalog that the rest of the app reads. Each table is there as an array (`cards`) and as a Map (`cardsById`).
 * Rows that have a `name`, and the entries of each type, keep the snapshot's name order.
 */
export function indexCatalog(snapshot) {
    const tables = indexTables(snapshot);
    const entriesByType = {
        character: tables.characters.map((character) => createCharacterEntry(character, tables)),
        tactic: tables.cards.filter(({kind}) => kind === 'tactic').map((card) => createCardEntry(card, tables)),
        crisis: tables.cards.filter(({kind}) => kind.startsWith('crisis_')).map((card) => createCardEntry(card, tables)),
        miniature: tables.miniatures.map((miniature) => createMiniatureEntry(miniature, tables)),
        boxSet: tables.boxSets.map((boxSet) => createBoxSetEntry(boxSet, tables)),
    };
    const entries = Object.values(entriesByType).flat();

    return {
        version: snapshot.version ?? 0,
        ...tables,
        retiredAffiliationsById: indexRetiredRows(snapshot, 'affiliations'),
        retiredCardsById: indexRetiredRows(snapshot, 'cards'),
        retiredCharactersById: indexRetiredRows(snapshot, 'characters'),
        retiredRosterFormatsById: indexRetiredRows(snapshot, 'rosterFormats'),
        entries,
        entriesByType,
        entriesByKey: indexByField(entries, 'key'),
        entriesByCardId: indexByCardId(entries),
    };
}

/** On Hermes, `set` is over twice as fast as constructing the Map from pairs. */
function indexByField(items, field) {
    const itemsByKey = new Map();
    items.forEach((item) => itemsByKey.set(item[field], item));
    return itemsByKey;
}

function indexByCardId(entries) {
    const entriesByCardId = new Map();
    entries.forEach((entry) => entry.cards.forEach(({id}) => entriesByCardId.set(id, entry)));
    return entriesByCardId;
}

function indexTables(snapshot) {
    const tables = {};
    for (const table of TABLE_NAMES) {
        tables[table] = snapshot[table] ?? [];
        tables[`${table}ById`] = indexByField(tables[table], 'id');
    }
    return {...tables, ledAffiliationIdsByCharacterId: indexLeaders(tables.affiliations)};
}

function indexLeaders(affiliations) {
    const affiliationIdsByLeaderId = new Map();
    for (const {id, leaderIds} of affiliations) {
        for (const leaderId of leaderIds) {
            affiliationIdsByLeaderId.set(leaderId, [...(affiliationIdsByLeaderId.get(leaderId) ?? []), id]);
        }
    }
    return affiliationIdsByLeaderId;
}

function indexRetiredRows({deletedRows = []}, table) {
    return new Map(deletedRows.filter((deletedRow) => deletedRow.table === table).map(({id, row}) => [id, row]));
}
