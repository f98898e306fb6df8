import sortBy from 'lodash/sortBy';
import {getEntrySection} from '../entryReferences';
import {getImportIndex} from './importIndex';
import {createSkippedItem} from './importItems';
import {splitLines} from './lineSyntax';
import {isCodeLine, readLines} from './readLines';
import {repairText} from './repairText';
import {hasTitleLine, parseTitle, removeTitleLines} from './rosterTitle';
import {splitRosters} from './splitRosters';

/**
 * A roster code decides the content of each section that it has cards for.
 * Another line's item is dropped if the code holds its card, and reported if the code contradicts it.
 */
function applyCodePrecedence(lines) {
    const rosterCodeLines = lines.filter(({kind}) => kind === 'rosterCode');
    if (rosterCodeLines.length === 0 || lines.every(isCodeLine)) {
        return lines.flatMap(({items}) => items);
    }
    const codeEntries = rosterCodeLines.flatMap(({items}) => items.flatMap(({candidates}) => candidates));
    const codeSections = new Set(codeEntries.map(getEntrySection));

    function reconcileItem(item) {
        if (item.candidates.some((entry) => codeEntries.includes(entry))) {
            return [];
        }
        const isContradicted = item.skipReason === null && item.candidates.every((entry) => !entry.isCustom && codeSections.has(getEntrySection(entry)));
        return [isContradicted ? createSkippedItem(item.sourceText, 'not_in_code') : item];
    }

    return lines.flatMap((line) => (isCodeLine(line) ? line.items : line.items.flatMap(reconcileItem)));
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

/** Reads `lines` again, without the headings above them. A roster code keeps its items, because its text may hold several rosters. */
function rereadLines(lines, importIndex, customEntries) {
    const otherLines = lines.filter(({kind}) => kind !== 'rosterCode');
    const newLines = readLines(otherLines, importIndex, customEntries);
    return lines.map((line) => (line.kind === 'rosterCode' ? line : newLines.shift()));
}

/**
 * Reads pasted text: a roster code, a link with one, an export, or a typed list.
 *
 * @param {import('core/catalog/entries').Entry[]} customEntries The player's custom cards, for lines labeled "(custom)".
 * @param {number} rosterIndex Selects one of the text's `rosterCount` rosters.
 * @returns {{name: string, items: import('./importItems').ImportItem[], rosterCount: number}} `name` is empty if the roster has no title.
 */
export function readRosterText(text, catalog, customEntries, rosterIndex = 0) {
    const importIndex = getImportIndex(catalog);
    const rereadLine = (line) => rereadLines([line], importIndex, customEntries)[0];
    const rosters = splitRosters(readLines(splitLines(repairText(text)), importIndex, customEntries), catalog, rereadLine);
    const lines = rosterIndex === 0 ? rosters[0] : rereadLines(rosters[rosterIndex], importIndex, customEntries);
    const hasTitle = hasTitleLine(lines);
    const bodyLines = hasTitle ? removeTitleLines(lines) : lines;
    // A title such as "Tactics" must not act as the heading of the other lines.
    const cardLines = hasTitle && lines[0].kind === 'heading' ? rereadLines(bodyLines, importIndex, customEntries) : bodyLines;
    return {name: hasTitle ? parseTitle(lines[0].text) : '', items: sortCandidates(applyCodePrecedence(cardLines)), rosterCount: rosters.length};
}
