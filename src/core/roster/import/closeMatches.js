import maxBy from 'lodash/maxBy';
import min from 'lodash/min';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import {rewriteWord} from 'core/search/rewriteWord';
import {countPrefixTypos, countTypos, createTypoTerm} from 'core/search/typoTerms';
import {findSimilarSuffixes, findSuffixesByPrefix} from './nameIndex';

/** The words of an attached item. A line with more extra words is prose. */
const MAX_EXTRA_WORD_COUNT = 3;

/** Returns the entries of the suffix records with the lowest finite `countRecordTypos`. */
function findClosestEntries(records, countRecordTypos) {
    const typoCounts = records.map(countRecordTypos);
    const minTypoCount = min(typoCounts);
    return minTypoCount === Infinity ? [] : records.filter((_record, index) => typoCounts[index] === minTypoCount).map(({entry}) => entry);
}

/** Finds the entries in which each of `words` starts a word of the name or alter ego, at least one of them in the name. */
function findByWordPrefixes(words, nameIndex) {
    const longestWord = maxBy(words, ({length}) => length) ?? '';
    const isPrefixIn = (suffixes) => (word) => suffixes.some((suffix) => suffix.startsWith(word));

    return findSuffixesByPrefix(longestWord, nameIndex)
        .filter(({nameSuffixes, allSuffixes}) => words.every(isPrefixIn(allSuffixes)) && words.some(isPrefixIn(nameSuffixes)))
        .map(({entry}) => entry);
}

/** Finds some words of a name ("ion storm"), or an alter ego. */
function findByPartialName({words, compactName}, nameIndex) {
    return findByWordPrefixes(words, nameIndex).concat(nameIndex.entriesByAlterEgo.get(compactName) ?? []);
}

/** Finds a whole name or alter ego with typos ("stormcaler"). */
function findByMisspelledName({compactName}, nameIndex) {
    const term = createTypoTerm(compactName);
    const records = findSimilarSuffixes(compactName, nameIndex).filter(({isWholeName}) => isWholeName);
    return findClosestEntries(records, ({suffix}) => countTypos(term, suffix));
}

/** Finds words in another form than the name has: "Dr" for "Doctor", a plural, or an added "the". */
function findByRewrittenWords({words}, nameIndex) {
    return findByWordPrefixes(words.map(rewriteWord).filter(Boolean), nameIndex);
}

/** Finds some words of a name or alter ego with typos ("ion strom"). */
function findByMisspelledWords({words}, nameIndex) {
    const terms = words.map(createTypoTerm);
    const longestTerm = maxBy(terms, ({text}) => text.length);
    const countTermTypos = (term, suffixes) => min(suffixes.map((suffix) => countPrefixTypos(term, suffix)));
    const records = findSimilarSuffixes(longestTerm.text, nameIndex).filter(({suffix}) => countPrefixTypos(longestTerm, suffix) < Infinity);
    return findClosestEntries(records, ({allSuffixes}) => sumBy(terms, (term) => countTermTypos(term, allSuffixes)));
}

/** Finds the longest run of words that is a whole name or alter ego. */
function findByContainedName({words}, {entriesByName, entriesByAlterEgo}) {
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

/** The likeliest interpretation comes first. */
const FINDERS = [findByPartialName, findByMisspelledName, findByRewrittenWords, findByMisspelledWords, findByContainedName];

/**
 * Returns the entries that `reading` abbreviates, misspells or contains, among those that satisfy `isCandidate`.
 * @param {import('./lineSyntax').NameReading} reading
 */
export function findCloseEntries(reading, nameIndex, isCandidate) {
    for (const findEntries of FINDERS) {
        const entries = findEntries(reading, nameIndex).filter(isCandidate);
        if (entries.length > 0) {
            return uniq(entries);
        }
    }
    return [];
}
