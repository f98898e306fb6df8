import castArray from 'lodash/castArray';
import {indexNames} from './matchNames';
import {normalizeText} from './normalizeText';

/**
 * The searchable text of an item, from the highest rank to the lowest. Empty and null strings are skipped.
 *
 * @typedef {object} SearchFields
 * @property {string|string[]} [name] One name, or several of equal rank.
 * @property {Array<?string>} [aliases] Other names, such as an alter ego.
 * @property {Array<?string>} [labels] Names of the item's parts, such as abilities and keywords.
 * @property {Array<?string>} [texts]
 */

/** Returns the element of a search index that stands for `item`. */
export function createSearchRecord(item, fields) {
    const names = indexNames(castArray(fields.name));
    const aliases = indexNames(fields.aliases ?? []);
    const labels = indexNames(fields.labels ?? []);
    const compactText = names.compact + aliases.compact + labels.compact;
    // One string holds every field, so that one scan rejects a record. From `spacedOffset` on, spaces separate its words.
    const content = [compactText, names.spaced, aliases.spaced, labels.spaced, '| ', normalizeText((fields.texts ?? []).join(' '))].join('');
    return {item, names, aliases, labels, content, spacedOffset: compactText.length};
}

/**
 * Normalizes `items` once, for `searchItems` and `filterByQuery`. Results of equal rank keep the order of `items`.
 * An index is an array, so two indexes can be concatenated.
 *
 * @param {Array<T>} items
 * @param {(item: T) => SearchFields} getSearchFields
 * @template T
 */
export function createSearchIndex(items, getSearchFields) {
    return items.map((item) => createSearchRecord(item, getSearchFields(item)));
}
