import {SYMBOL_NAMES} from '../../../domain/symbols.js';
import {TABLE_NAMES} from '../contentTables.js';
import {listStringFields} from '../listStringFields.js';

const SYMBOL_PATTERN = /\{([^{}\n]+)\}/g;

function listUnknownSymbols(text) {
    const unknownMatches = [...text.matchAll(SYMBOL_PATTERN)].filter(([, name]) => !SYMBOL_NAMES.includes(name.trim().toLowerCase()));
    return [...new Set(unknownMatches.map(([symbol]) => symbol))];
}

export function findUnknownSymbols(tables) {
    return TABLE_NAMES.flatMap((table) =>
        tables[table].flatMap((row) =>
            listStringFields(row).flatMap(({field, value}) =>
                listUnknownSymbols(value).map((symbol) => ({table, id: row.id, field, message: `contains the unknown symbol ${symbol}`})),
            ),
        ),
    );
}
