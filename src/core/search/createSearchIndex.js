import castArray from 'lodash/castArray';
import {getCharacterMask} from './characterMask';
import {indexInitials} from './indexInitials';
import {indexTags} from './indexTags';
import {indexNames} from './matchNames';
import {normalizeText, splitWords} from './normalizeText';

/**
 * The searchable text of an item, from the highest rank to the lowest. Empty and null strings are skipped.
 *
 * @typedef {object} SearchFields
 * @property {string|string[]} [name] One name, or several of equal rank.
 * @property {Array<?string>} [aliases] Other names, such as an alter ego.
 * @property {Array<?string>} [labels] Names of the item's parts, such as abilities and keywords.
 * @property {string[][]} [tags] Categories that the item shares with others, such as its type. Each is a list of the texts that name it.
 * @property {Array<?string>} [texts]
 */

/** Returns the element of a search index that stands for `item`. */
export function createSearchRecord(item, fields) {
    const nameTexts = castArray(fields.name).filter(Boolean);
    const names = indexNames(nameTexts);
    const aliases = indexNames(fields.aliases ?? []);
    const labels = indexNames(fields.labels ?? []);
    const initials = nameTexts.map((name) => indexInitials(splitWords(name))).join('');
    const tags = indexTags(fields.tags ?? []);
    const compactText = names.compact + aliases.compact + labels.compact + (initials + tags).replaceAll(' ', '|');
    // One string holds every field, so that one scan rejects a record. From `spacedOffset` on, spaces separate its words.
    const content = [compactText, names.spaced, aliases.spaced, labels.spaced, '| ', normalizeText((fields.texts ?? []).join(' '))].join('');
    const characterMask = getCharacterMask(names.compact + aliases.compact);
    return {item, names, aliases, labels, initials, tags, characterMask, content, spacedOffset: compactText.length};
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
