import {findCardStatsProblems} from '../../../domain/cardStats.js';
import {findBrokenRulesLinks} from './findBrokenRulesLinks.js';
import {findCharacterMismatches} from './findCharacterMismatches.js';
import {findDanglingIds} from './findDanglingIds.js';
import {findUnknownSymbols} from './findUnknownSymbols.js';

function findMalformedStats({cards}) {
    return cards.flatMap((card) => findCardStatsProblems(card).map(({field, message}) => ({table: 'cards', id: card.id, field, message})));
}

function findDuplicateExportCodes({cards}) {
    const codedCards = cards.filter(({exportCode}) => exportCode !== null);
    const lastCardIdsByCode = new Map(codedCards.map(({id, exportCode}) => [exportCode, id]));
    return codedCards
        .filter(({id, exportCode}) => lastCardIdsByCode.get(exportCode) !== id)
        .map(({id, exportCode}) => ({
            table: 'cards',
            id,
            field: 'exportCode',
            message: `must be unique, but "${lastCardIdsByCode.get(exportCode)}" also has "${exportCode}"`,
        }));
}

/**
 * Checks a whole catalog for the mistakes that no constraint on a single column can detect.
 *
 * @returns {import('../CatalogError.js').CatalogProblem[]}
 */
export function findCatalogProblems(tables) {
    const errors = [...findDanglingIds(tables), ...findMalformedStats(tables), ...findDuplicateExportCodes(tables)];
    const warnings = [...findCharacterMismatches(tables), ...findUnknownSymbols(tables), ...findBrokenRulesLinks(tables)];
    return [...errors, ...warnings.map((problem) => ({...problem, isWarning: true}))];
}
