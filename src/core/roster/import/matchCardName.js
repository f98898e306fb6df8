import {createTypoCounter} from 'core/search/createTypoCounter';
import {splitWords} from 'core/search/normalizeText';
import {parseQuery} from 'core/search/parseQuery';
import {getEntrySection} from '../entryReferences';
import {listNameReadings} from './lineSyntax';

const MAX_NAME_TEXT_LENGTH = 160;
const MIN_PARTIAL_NAME_LENGTH = 3;
/** Text that fits more cards than this does not identify one. */
const MAX_CANDIDATE_COUNT = 8;
/** The words of an attached item. A line with more extra words is prose. */
const MAX_EXTRA_WORD_COUNT = 3;

function isInSections(entry, sections) {
    return sections === null || sections.includes(getEntrySection(entry));
}

/** Returns the entries that satisfy `predicate`, or all of them if none does. */
function preferEntries(entries, predicate) {
    const preferredEntries = entries.filter(predicate);
    return preferredEntries.length > 0 ? preferredEntries : entries;
}

function hasWordPrefix(indexedName, word) {
    return indexedName.compact.includes(word) && indexedName.suffixes.some((suffix) => suffix.startsWith(word));
}

/** Players seldom mistype a first letter, so only the names with a word of that initial are compared. */
function getComparableRecords({compact}, {recordsByWordInitial}) {
    return recordsByWordInitial.get(compact[0]) ?? [];
}

/** Finds an alter ego, or some words of a name ("ion storm"), optionally with words of the alter ego. */
function findByPartialName(nameText, nameIndex) {
    const query = parseQuery(nameText);
    const matchingRecords = getComparableRecords(query, nameIndex).filter(
        ({name, alterEgo}) =>
            query.words.every((word) => hasWordPrefix(name, word) || hasWordPrefix(alterEgo, word)) && query.words.some((word) => hasWordPrefix(name, word)),
    );
    return [...new Set([...matchingRecords.map(({entry}) => entry), ...(nameIndex.entriesByAlterEgo.get(query.compact) ?? [])])];
}

function findByMisspelledName(nameText, nameIndex) {
    const query = parseQuery(nameText);
    const records = getComparableRecords(query, nameIndex);
    const countTypos = createTypoCounter(query);
    const typoCounts = records.map(({name}) => countTypos([name]));
    const lowestCount = typoCounts.reduce((lowest, typoCount) => Math.min(lowest, typoCount), Infinity);
    return lowestCount === Infinity ? [] : records.filter((_record, index) => typoCounts[index] === lowestCount).map(({entry}) => entry);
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
        const entries = entriesByName.get(splitWords(nameText).join(''));
        if (entries) {
            const sectionEntries = preferEntries(entries, (entry) => isInSections(entry, sections));
            return preferEntries(sectionEntries, (entry) => threat === null || entry.threat === threat);
        }
    }
    return [];
}

/** Returns the entries of `sections` that `text` abbreviates, misspells or contains. */
export function findApproximateEntries(text, sections, nameIndex) {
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
