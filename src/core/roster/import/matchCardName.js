import {getEntrySection} from '../entryReferences';
import {findCloseEntries} from './closeMatches';
import {listNameReadings} from './lineSyntax';

const MIN_PARTIAL_NAME_LENGTH = 3;
/** Text that fits more cards than this does not identify one. */
const MAX_CANDIDATE_COUNT = 8;
/** Each close match is a row in the review. */
const MAX_INEXACT_NAME_COUNT = 200;

function isInSections(entry, sections) {
    return sections === null || sections.includes(getEntrySection(entry));
}

/** Returns the entries that satisfy `predicate`, or all of them if none does. */
function preferEntries(entries, predicate) {
    const preferredEntries = entries.filter(predicate);
    return preferredEntries.length > 0 ? preferredEntries : entries;
}

function preferThreat(entries, {threat}) {
    return threat === null ? entries : preferEntries(entries, (entry) => entry.threat === threat);
}

function matchExactReading(readings, sections, {entriesByName}) {
    const reading = readings.find(({compactName}) => entriesByName.has(compactName));
    if (!reading) {
        return [];
    }
    const sectionEntries = preferEntries(entriesByName.get(reading.compactName), (entry) => isInSections(entry, sections));
    return preferThreat(sectionEntries, reading);
}

function matchCloseReading(readings, sections, nameIndex) {
    const reading = readings[readings.length - 1];
    if (!reading || reading.compactName.length < MIN_PARTIAL_NAME_LENGTH) {
        return [];
    }
    const closeEntries = findCloseEntries(reading, nameIndex, (entry) => isInSections(entry, sections));
    const candidates = preferThreat(closeEntries, reading);
    return candidates.length > MAX_CANDIDATE_COUNT ? [] : candidates;
}

/**
 * Returns the entries whose whole name is `text`, apart from case, accents, punctuation, spacing and annotations.
 * @param {?string[]} sections The sections of the preceding heading, or null.
 */
export function findExactEntries(text, sections, nameIndex) {
    return matchExactReading(listNameReadings(text), sections, nameIndex);
}

/**
 * Returns `matchName(text, sections, nameIndex)` for one pasted text. Its result is `{entries, isExact}`.
 * It seeks close matches for the first MAX_INEXACT_NAME_COUNT names that have no exact match.
 */
export function createNameMatcher() {
    let inexactNameCount = 0;

    return function matchName(text, sections, nameIndex) {
        const readings = listNameReadings(text);
        const exactEntries = matchExactReading(readings, sections, nameIndex);
        if (exactEntries.length > 0) {
            return {entries: exactEntries, isExact: true};
        }
        inexactNameCount += 1;
        return {entries: inexactNameCount > MAX_INEXACT_NAME_COUNT ? [] : matchCloseReading(readings, sections, nameIndex), isExact: false};
    };
}
