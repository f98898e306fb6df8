import sortBy from 'lodash/sortBy';
import {getEntrySection} from '../entryReferences';
import {getImportIndex} from './importIndex';
import {createSkippedItem} from './importItems';
import {splitLines} from './lineSyntax';
import {readLines} from './readLines';
import {repairText} from './repairText';
import {hasTitleLine, parseTitle} from './rosterTitle';

/**
 * A roster code decides the content of each section that it has cards for.
 * Another line's item is dropped if the code holds its card, and reported if the code contradicts it.
 */
function applyCodePrecedence(lines) {
    const codeEntries = lines.filter(({kind}) => kind === 'rosterCode').flatMap(({items}) => items.flatMap(({candidates}) => candidates));
    const codeSections = new Set(codeEntries.map(getEntrySection));

    function reconcileItem(item) {
        if (item.candidates.some((entry) => codeEntries.includes(entry))) {
            return [];
        }
        const isContradicted = item.skipReason === null && item.candidates.every((entry) => !entry.isCustom && codeSections.has(getEntrySection(entry)));
        return [isContradicted ? createSkippedItem(item.sourceText, 'not_in_code') : item];
    }

    return lines.flatMap(({kind, items}) => (kind === 'rosterCode' || kind === 'cardCode' ? items : items.flatMap(reconcileItem)));
}

/** A list keeps cards of one type together, so the type of the preceding card is the likeliest. */
function sortCandidates(items) {
    let precedingType = 'character';
    return items.map((item) => {
        if (item.candidates.length > 1) {
            return {...item, candidates: sortBy(item.candidates, ({type}) => type !== precedingType, 'name')};
        }
        precedingType = item.candidates[0]?.type ?? precedingType;
        return item;
    });
}

/**
 * Reads pasted text: a roster code, a link with one, an export, or a typed list.
 *
 * @param {import('core/catalog/entries').Entry[]} customEntries The player's custom cards, for lines labeled "(custom)".
 * @returns {{name: string, items: import('./importItems').ImportItem[]}} `name` is empty if the text has no title.
 */
export function readRosterText(text, catalog, customEntries) {
    const importIndex = getImportIndex(catalog);
    const lineTexts = splitLines(repairText(text));
    const lines = readLines(lineTexts, importIndex, customEntries);
    const hasTitle = hasTitleLine(lines);
    // The other lines are read again, because a title such as "Tactics" must not act as their heading.
    const cardLines = hasTitle && lines[0].kind === 'heading' ? readLines(lineTexts.slice(1), importIndex, customEntries) : lines.slice(hasTitle ? 1 : 0);
    return {name: hasTitle ? parseTitle(lineTexts[0]) : '', items: sortCandidates(applyCodePrecedence(cardLines))};
}
