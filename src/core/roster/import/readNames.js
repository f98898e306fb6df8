import {CUSTOM_LABEL} from '../exportRoster';
import {getCompactName} from './importIndex';
import {createMatchedItem, createSkippedItem} from './importItems';
import {listNameReadings} from './lineSyntax';
import {findApproximateEntries, findExactEntries} from './matchCardName';

const NAME_SEPARATORS = /[,;|/\t]/;

/** The name of a custom card may have no letters. */
function getComparableName(name) {
    return getCompactName(name) || name.trim();
}

function readCustomName(text, customEntries) {
    const names = listNameReadings(text.slice(0, -CUSTOM_LABEL.length).trim()).map(({nameText}) => getComparableName(nameText));
    const entries = names.map((name) => customEntries.filter((entry) => getComparableName(entry.name) === name)).find(({length}) => length > 0);
    return entries ? createMatchedItem(text, entries, true) : createSkippedItem(text, 'unknown_custom_card');
}

function readName(text, {sections, nameIndex, customEntries}) {
    if (text.toLowerCase().endsWith(CUSTOM_LABEL)) {
        return readCustomName(text, customEntries);
    }
    const exactEntries = findExactEntries(text, sections, nameIndex);
    if (exactEntries.length > 0) {
        return createMatchedItem(text, exactEntries, true);
    }
    const approximateEntries = findApproximateEntries(text, sections, nameIndex);
    return approximateEntries.length > 0 ? createMatchedItem(text, approximateEntries, false) : createSkippedItem(text, 'unknown_name');
}

/** Splits a line of several names. A name may contain a comma too, so the line stays whole unless two of its segments are names. */
function splitNames(line, {sections, nameIndex}) {
    const isName = (text) => findExactEntries(text, sections, nameIndex).length > 0;
    if (!NAME_SEPARATORS.test(line) || isName(line)) {
        return [line];
    }
    const segments = [];
    for (const segment of line.split(NAME_SEPARATORS).map((text) => text.trim())) {
        const joinedSegments = `${segments[segments.length - 1]}, ${segment}`;
        if (segment !== '' && segments.length > 0 && isName(joinedSegments)) {
            segments[segments.length - 1] = joinedSegments;
        } else if (segment !== '') {
            segments.push(segment);
        }
    }
    return segments.filter(isName).length >= 2 ? segments : [line];
}

/**
 * Returns one item for each card name in `line`.
 * @param context `{sections, nameIndex, customEntries}`, where `sections` is that of the preceding heading, or null.
 */
export function readNames(line, context) {
    return splitNames(line, context).map((text) => readName(text, context));
}
