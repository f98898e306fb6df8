import {createMatchedItem, createSkippedItem} from './importItems';
import {hasLetter, parseHeading} from './lineSyntax';
import {createNameMatcher, findExactEntries} from './matchCardName';
import {CODE_LENGTH, hasCode, readCodes} from './readCodes';
import {hasCustomLabel, readNames} from './readNames';

/**
 * @typedef {object} ImportLine
 * @property {string} text
 * @property {boolean} isParagraphStart
 * @property {'heading'|'names'|'cardCode'|'rosterCode'} kind A `cardCode` line has at most one known code.
 * @property {?string[]} sections The sections of the latest heading.
 * @property {import('./importItems').ImportItem[]} items
 */

export function isCodeLine({kind}) {
    return kind === 'rosterCode' || kind === 'cardCode';
}

export function listCandidates(line) {
    return line.items.flatMap(({candidates}) => candidates);
}

export function hasCharacter(line) {
    return listCandidates(line).some(({type}) => type === 'character');
}

/** Returns a skipped item for each card that `text` lists by name between its codes, unless a code holds that card. */
function listUncodedNames(text, codeItems, sections, getNameIndex) {
    const isCoded = (entry) => codeItems.some(({candidates}) => candidates.includes(entry));
    const segments = text.split(/[,;]/).filter((segment) => segment !== '' && !hasCode(segment));

    return segments.flatMap((segment) => {
        const entries = findExactEntries(segment.trim(), sections, getNameIndex());
        return entries.length === 0 || entries.some(isCoded) ? [] : [createSkippedItem(segment.trim(), 'not_in_code')];
    });
}

/** In "Name [code]" the code decides. The name replaces an unknown code, and a name that contradicts the code makes the match uncertain. */
function readSingleCode(text, codeItem, sections, getNameIndex) {
    const [codeEntry] = codeItem.candidates;
    const nameEntries = findExactEntries(text.replace(codeItem.sourceText, ''), sections, getNameIndex());
    if (nameEntries.length === 0) {
        // Beside words that name no card, a short number is more likely a date than a code without its leading zeros.
        const item = codeItem.sourceText.length < CODE_LENGTH && hasLetter(text) ? createSkippedItem(codeItem.sourceText, 'partial_code') : codeItem;
        return [item, ...listUncodedNames(text, [item], sections, getNameIndex)];
    }
    return [nameEntries.includes(codeEntry) ? codeItem : createMatchedItem(text, codeEntry ? [codeEntry] : nameEntries, false)];
}

function readLine(text, sections, {entriesByCode, getNameIndex, customEntries, matchName}) {
    const codeItems = hasCustomLabel(text) ? [] : readCodes(text, entriesByCode);
    if (codeItems.length === 1) {
        return {text, kind: 'cardCode', sections, items: readSingleCode(text, codeItems[0], sections, getNameIndex)};
    }
    if (codeItems.length > 1) {
        const isRosterCode = codeItems.filter(({skipReason}) => skipReason === null).length > 1;
        return {
            text,
            kind: isRosterCode ? 'rosterCode' : 'cardCode',
            sections,
            items: [...codeItems, ...listUncodedNames(text, codeItems, sections, getNameIndex)],
        };
    }
    const headingSections = parseHeading(text);
    if (headingSections) {
        return {text, kind: 'heading', sections: headingSections, items: []};
    }
    // A heading may share its line with the names: "Tactics: Air Cover, Downlink".
    const colonIndex = text.indexOf(':');
    const inlineSections = colonIndex === -1 ? null : parseHeading(text.slice(0, colonIndex));
    const context = {sections: inlineSections ?? sections, nameIndex: getNameIndex(), customEntries, matchName};
    const items = readNames(inlineSections ? text.slice(colonIndex + 1).trim() : text, context);
    return {text, kind: inlineSections ? 'heading' : 'names', sections: context.sections, items};
}

/** A character under a heading of tactics or crises is the start of another list. */
function isHeadingOutdated({sections, items: [item]}) {
    return sections !== null && sections[0] !== 'characters' && item?.isCertain && item.candidates[0]?.type === 'character';
}

/** @returns {ImportLine[]} */
export function readLines(sourceLines, importIndex, customEntries) {
    const lookups = {...importIndex, customEntries, matchName: createNameMatcher()};
    let sections = null;
    return sourceLines.map(({text, isParagraphStart}) => {
        const line = {...readLine(text, sections, lookups), isParagraphStart};
        sections = isHeadingOutdated(line) ? null : line.sections;
        return line;
    });
}
