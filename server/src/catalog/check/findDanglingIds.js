import {mapTables} from '../contentTables.js';

const REFERENCES = [
    {table: 'affiliations', field: 'leaderIds', targetTable: 'characters'},
    {table: 'characters', field: 'cardIds', targetTable: 'cards'},
    {table: 'characters', field: 'affiliationIds', targetTable: 'affiliations'},
    {table: 'cards', field: 'characterId', targetTable: 'characters'},
    {table: 'cards', field: 'restrictionAffiliationIds', targetTable: 'affiliations'},
    {table: 'errata', field: 'cardId', targetTable: 'cards'},
    {table: 'miniatures', field: 'characterIds', targetTable: 'characters'},
    {table: 'boxSets', field: 'miniatureIds', targetTable: 'miniatures'},
    {table: 'boxSets', field: 'cardIds', targetTable: 'cards'},
    {table: 'rosterFormats', field: 'restrictedCardIds', targetTable: 'cards'},
    {table: 'rosterFormats', field: 'bannedCardIds', targetTable: 'cards'},
];

export function findDanglingIds(tables) {
    const idsByTable = mapTables((table) => new Set(tables[table].map(({id}) => id)));
    return REFERENCES.flatMap(({table, field, targetTable}) =>
        tables[table].flatMap((row) =>
            [row[field] ?? []]
                .flat()
                .filter((targetId) => !idsByTable[targetTable].has(targetId))
                .map((targetId) => ({table, id: row.id, field, message: `references "${targetId}", which is not in ${targetTable}`})),
        ),
    );
}
