import once from 'lodash/once';
import union from 'lodash/union';
import {splitWords} from 'core/search/normalizeText';

/**
 * The compact form of a name or alter ego from one of its words on, so that "walk" and "ashwalk" both start a suffix of "Ash-Walker".
 *
 * @typedef {object} SuffixRecord
 * @property {string} suffix
 * @property {boolean} isWholeName
 * @property {import('core/catalog/entries').Entry} entry
 * @property {string[]} nameSuffixes
 * @property {string[]} allSuffixes Those of the name and of the alter ego.
 */

/** An empty `key` is not indexed. */
function appendToGroup(valuesByKey, key, value) {
    const values = valuesByKey.get(key);
    if (values) {
        values.push(value);
    } else if (key !== '') {
        valuesByKey.set(key, [value]);
    }
}

/** Returns the first four letters of `text` with each one deleted in turn. Texts with at most one typo in those letters share a key. */
function listDeletionKeys(text) {
    return [text.slice(0, 3), text.slice(0, 2) + text.slice(3, 4), text.slice(0, 1) + text.slice(2, 4), text.slice(1, 4)];
}

function listSuffixes(words) {
    return words.map((_word, index) => words.slice(index).join(''));
}

function listSuffixRecords({entry, nameWords, alterEgoWords}) {
    const nameSuffixes = listSuffixes(nameWords);
    const allSuffixes = nameSuffixes.concat(listSuffixes(alterEgoWords));
    return allSuffixes.map((suffix, index) => ({suffix, isWholeName: index === 0 || index === nameSuffixes.length, entry, nameSuffixes, allSuffixes}));
}

/** Groups the suffix records by their first four letters, and indexes the groups by `listDeletionKeys`. */
function indexSuffixes(nameRecords) {
    const groupsByKey = new Map();
    const groupsByPrefix = new Map();
    nameRecords.flatMap(listSuffixRecords).forEach((record) => appendToGroup(groupsByPrefix, record.suffix.slice(0, 4), record));
    groupsByPrefix.forEach((group, prefix) => listDeletionKeys(prefix).forEach((key) => appendToGroup(groupsByKey, key, group)));
    return groupsByKey;
}

/**
 * Indexes `entries` by compact name: without case, accents, punctuation or spaces.
 * Only close matches need the suffixes, so they are indexed on first use.
 */
export function createNameIndex(entries) {
    const nameRecords = entries.map((entry) => ({entry, nameWords: splitWords(entry.name), alterEgoWords: splitWords(entry.row.alterEgo ?? '')}));
    const entriesByName = new Map();
    const entriesByAlterEgo = new Map();

    nameRecords.forEach(({entry, nameWords, alterEgoWords}) => {
        const name = nameWords.join('');
        const alterEgo = alterEgoWords.join('');
        appendToGroup(entriesByName, name, entry);
        appendToGroup(entriesByName, alterEgo && name + alterEgo, entry);
        appendToGroup(entriesByAlterEgo, alterEgo, entry);
    });
    return {entriesByName, entriesByAlterEgo, getSuffixGroupsByKey: once(() => indexSuffixes(nameRecords))};
}

/** @returns {SuffixRecord[]} Those that start with `prefix`, which needs three or more letters. */
export function findSuffixesByPrefix(prefix, nameIndex) {
    return (nameIndex.getSuffixGroupsByKey().get(prefix.slice(0, 3)) ?? []).flat().filter(({suffix}) => suffix.startsWith(prefix));
}

/** @returns {SuffixRecord[]} The few whose start is similar enough to that of `text` to be worth an edit distance. */
export function findSimilarSuffixes(text, nameIndex) {
    return union(...listDeletionKeys(text).map((key) => nameIndex.getSuffixGroupsByKey().get(key))).flat();
}
