import {createMatchedItem} from './importItems';
import {parseHeading} from './lineSyntax';
import {findExactEntries} from './matchCardName';
import {readCodes} from './readCodes';
import {readNames} from './readNames';

/**
 * @typedef {object} ImportLine
 * @property {string} text
 * @property {'heading'|'names'|'cardCode'|'rosterCode'} kind A `cardCode` line has at most one known code.
 * @property {?string[]} sections The sections of the latest heading.
 * @property {import('./importItems').ImportItem[]} items
 */

/** In "Name [code]" the code decides. The name replaces an unknown code, and a name that contradicts the code makes the match uncertain. */
function checkCodeAgainstName(text, codeItem, sections, nameIndex) {
    const [codeEntry] = codeItem.candidates;
    const nameEntries = findExactEntries(text.replace(codeItem.sourceText, ''), sections, nameIndex);
    if (nameEntries.length === 0 || nameEntries.includes(codeEntry)) {
        return codeItem;
    }
    return createMatchedItem(text, codeEntry ? [codeEntry] : nameEntries, false);
}

function readLine(text, sections, {entriesByCode, getNameIndex}, customEntries) {
    const codeItems = readCodes(text, entriesByCode);
    if (codeItems.length === 1) {
        return {text, kind: 'cardCode', sections, items: [checkCodeAgainstName(text, codeItems[0], sections, getNameIndex())]};
    }
    if (codeItems.length > 1) {
        const isRosterCode = codeItems.filter(({skipReason}) => skipReason === null).length > 1;
        return {text, kind: isRosterCode ? 'rosterCode' : 'cardCode', sections, items: codeItems};
    }
    const headingSections = parseHeading(text);
    if (headingSections) {
        return {text, kind: 'heading', sections: headingSections, items: []};
    }
    // A heading may share its line with the names: "Tactics: Air Cover, Downlink".
    const colonIndex = text.indexOf(':');
    const inlineSections = colonIndex === -1 ? null : parseHeading(text.slice(0, colonIndex));
    const context = {sections: inlineSections ?? sections, nameIndex: getNameIndex(), customEntries};
    const items = readNames(inlineSections ? text.slice(colonIndex + 1).trim() : text, context);
    return {text, kind: inlineSections ? 'heading' : 'names', sections: context.sections, items};
}

/** @returns {ImportLine[]} */
export function readLines(lineTexts, importIndex, customEntries) {
    let sections = null;
    return lineTexts.map((lineText) => {
        const line = readLine(lineText, sections, importIndex, customEntries);
        sections = line.sections;
        return line;
    });
}
