import {findTypoMatches} from 'core/search/findTypoMatches';
import {splitWords} from 'core/search/normalizeText';
import {parseQuery} from 'core/search/parseQuery';
import {getEntrySection} from '../entryReferences';
import {getCompactName} from './importIndex';
import {listNameReadings} from './lineSyntax';

const MAX_NAME_TEXT_LENGTH = 160;
const MIN_PARTIAL_NAME_LENGTH = 3;
/** Text that fits more cards than this does not identify one. */
const MAX_CANDIDATE_COUNT = 8;
/** The words of an attached item. A line with more extra words is prose. */
const MAX_EXTRA_WORD_COUNT = 3;
/** Several rosters' worth. Each search is slow, and each result is a row in the review. */
const MAX_APPROXIMATE_SEARCH_COUNT = 200;

function isInSections(entry, sections) {
    return sections === null || sections.includes(getEntrySection(entry));
}

/** Returns the entries that satisfy `predicate`, or all of them if none does. */
function preferEntries(entries, predicate) {
    const preferredEntries = entries.filter(predicate);
    return preferredEntries.length > 0 ? preferredEntries : entries;
}

/** Players seldom mistype a first letter, so only the names with a word of that initial are compared. */
function getComparableRecords({compact}, {recordsByWordInitial}) {
    return recordsByWordInitial.get(compact[0]) ?? [];
}

/** Finds an alter ego, or some words of a name ("ion storm"), optionally with words of the alter ego. */
function findByPartialName(nameText, nameIndex) {
    const query = parseQuery(nameText);
    const matchingRecords = getComparableRecords(query, nameIndex).filter(
        ({names, aliases}) =>
            query.terms.every(({prefix}) => names.suffixes.includes(prefix) || aliases.suffixes.includes(prefix)) &&
            query.terms.some(({prefix}) => names.suffixes.includes(prefix)),
    );
    return [...new Set([...matchingRecords.map(({item}) => item), ...(nameIndex.entriesByAlterEgo.get(query.compact) ?? [])])];
}

function findByMisspelledName(nameText, nameIndex) {
    const query = parseQuery(nameText);
    const matches = findTypoMatches(getComparableRecords(query, nameIndex), query);
    const lowestDistance = Math.min(...matches.map(({distance}) => distance));
    return matches.filter(({distance}) => distance === lowestDistance).map(({item}) => item);
}

/** Finds the longest run of words that is a whole name or alter ego. */
function findByContainedName(nameText, {entriesByName, entriesByAlterEgo}) {
    const words = splitWords(nameText);
    for (let length = words.length - 1; length >= Math.max(1, words.length - MAX_EXTRA_WORD_COUNT); length -= 1) {
        for (let start = 0; start + length <= words.length; start += 1) {
            const compactName = words.slice(start, start + length).join('');
            const entries = entriesByName.get(compactName) ?? entriesByAlterEgo.get(compactName);
            if (entries) {
                return entries;
            }
        }
    }
    return [];
}

/**
 * Returns the entries whose whole name is `text`, apart from case, accents, punctuation, spacing and annotations.
 * @param {?string[]} sections The sections of the preceding heading, or null.
 */
export function findExactEntries(text, sections, {entriesByName}) {
    if (text.length > MAX_NAME_TEXT_LENGTH) {
        return [];
    }
    for (const {nameText, threat} of listNameReadings(text)) {
        const entries = entriesByName.get(getCompactName(nameText));
        if (entries) {
            const sectionEntries = preferEntries(entries, (entry) => isInSections(entry, sections));
            return preferEntries(sectionEntries, (entry) => threat === null || entry.threat === threat);
        }
    }
    return [];
}

/** Returns the entries of `sections` that `text` abbreviates, misspells or contains. */
function findApproximateEntries(text, sections, nameIndex) {
    if (text.length > MAX_NAME_TEXT_LENGTH) {
        return [];
    }
    const {nameText, threat} = listNameReadings(text).pop();
    if (parseQuery(nameText).compact.length < MIN_PARTIAL_NAME_LENGTH) {
        return [];
    }
    for (const findEntries of [findByPartialName, findByMisspelledName, findByContainedName]) {
        const entries = findEntries(nameText, nameIndex).filter((entry) => isInSections(entry, sections));
        if (entries.length > 0) {
            const candidates = preferEntries(entries, (entry) => threat === null || entry.threat === threat);
            return candidates.length > MAX_CANDIDATE_COUNT ? [] : candidates;
        }
    }
    return [];
}

/** Returns a `findApproximateEntries` for one pasted text. It finds nothing after MAX_APPROXIMATE_SEARCH_COUNT calls. */
export function createApproximateSearch() {
    let searchCount = 0;
    return (text, sections, nameIndex) => {
        searchCount += 1;
        return searchCount > MAX_APPROXIMATE_SEARCH_COUNT ? [] : findApproximateEntries(text, sections, nameIndex);
    };
}
