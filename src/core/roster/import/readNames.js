import compact from 'lodash/compact';
import {splitWords} from 'core/search/normalizeText';
import {CUSTOM_LABEL} from '../exportRoster';
import {createMatchedItem, createSkippedItem} from './importItems';
import {listNameReadings} from './lineSyntax';
import {findExactEntries} from './matchCardName';

const NAME_SEPARATORS = /[,;|/\t]/;
const CONJUNCTIONS = /\s(?:and|[&+])\s/i;

/** The name of a custom card may have no letters. */
function getComparableName(name) {
    return splitWords(name).join('') || name.trim();
}

export function hasCustomLabel(text) {
    return text.toLowerCase().endsWith(CUSTOM_LABEL);
}

function readCustomName(text, customEntries) {
    const names = listNameReadings(text.slice(0, -CUSTOM_LABEL.length).trim()).map(({nameText}) => getComparableName(nameText));
    const entries = names.map((name) => customEntries.filter((entry) => getComparableName(entry.name) === name)).find(({length}) => length > 0);
    return entries ? createMatchedItem(text, entries, true) : createSkippedItem(text, 'unknown_custom_card');
}

function readName(text, {sections, nameIndex, customEntries, matchName}) {
    if (hasCustomLabel(text)) {
        return readCustomName(text, customEntries);
    }
    const {entries, isExact} = matchName(text, sections, nameIndex);
    return entries.length > 0 ? createMatchedItem(text, entries, isExact) : createSkippedItem(text, 'unknown_name');
}

/** A conjunction also occurs inside names, so it splits `text` only into whole names. */
function splitAtConjunctions(text, isName) {
    const parts = text.split(CONJUNCTIONS).map((part) => part.trim());
    return parts.length > 1 && !isName(text) && parts.every(isName) ? parts : [text];
}

/** Splits `line` at its separators, except inside a name that contains a comma. */
function splitSegments(line, isName) {
    const segments = [];
    for (const segment of compact(line.split(NAME_SEPARATORS).map((text) => text.trim()))) {
        const joinedSegments = `${segments[segments.length - 1]}, ${segment}`;
        if (segments.length > 0 && isName(joinedSegments)) {
            segments[segments.length - 1] = joinedSegments;
        } else {
            segments.push(segment);
        }
    }
    return segments;
}

/**
 * Returns one item for each card name in `line`.
 * @param context `{sections, nameIndex, customEntries, matchName}`, where `sections` is that of the preceding heading, or null.
 */
export function readNames(line, context) {
    const isName = (text) => findExactEntries(text, context.sections, context.nameIndex).length > 0;
    const readEach = (names) => names.map((name) => readName(name, context));
    if (!NAME_SEPARATORS.test(line) || isName(line)) {
        return readEach(splitAtConjunctions(line, isName));
    }
    const lineItem = readName(line, context);
    const segments = splitSegments(line, isName).flatMap((segment) => splitAtConjunctions(segment, isName));
    // Commas also separate a character's attached items, so only whole names can split a line that matches a card.
    if (lineItem.skipReason === null && segments.filter(isName).length < 2) {
        return [lineItem];
    }
    const segmentItems = readEach(segments);
    return segmentItems.filter(({skipReason}) => skipReason === null).length < 2 ? [lineItem] : segmentItems;
}
