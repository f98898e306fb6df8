import castArray from 'lodash/castArray';
import {indexName} from './matchName';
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

function indexNames(names) {
    return names.filter(Boolean).map(indexName);
}

/** Returns the element of a search index that stands for `item`. */
export function createSearchRecord(item, {name, aliases = [], labels = [], texts = []}) {
    const namesByField = [indexNames(castArray(name)), indexNames(aliases), indexNames(labels)];
    const compactNames = namesByField.map((names) => names.map(({compact}) => compact).join(' '));
    const spacedNames = namesByField.flat().map(({spaced}) => spaced);
    const header = ` ${compactNames.join(' ')}`;
    // One string holds every field, so that one scan rejects a record. From `spacedOffset` on, its words are separated by spaces.
    const content = [header, ...spacedNames, ` ${normalizeText(texts.join(' '))}`].join('|');
    return {item, namesByField, compactNames, content, spacedOffset: header.length};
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
