import once from 'lodash/once';
import {memoizeByIdentity} from 'core/memoizeByIdentity';
import {createSearchIndex} from 'core/search/createSearchIndex';
import {splitWords} from 'core/search/normalizeText';
import {getExportCode} from '../exportRoster';

/** Returns `text` without case, accents, punctuation or spaces. */
export function getCompactName(text) {
    return splitWords(text).join('');
}

function appendToGroups(valuesByKey, keys, value) {
    for (const key of new Set(keys.filter(Boolean))) {
        if (valuesByKey.has(key)) {
            valuesByKey.get(key).push(value);
        } else {
            valuesByKey.set(key, [value]);
        }
    }
}

function createNameIndex(entries) {
    const nameIndex = {entriesByName: new Map(), entriesByAlterEgo: new Map(), recordsByWordInitial: new Map()};
    for (const record of createSearchIndex(entries, ({name, row}) => ({name, aliases: [row.alterEgo]}))) {
        const entry = record.item;
        const nameWords = splitWords(entry.name);
        const alterEgoWords = splitWords(entry.row.alterEgo ?? '');
        const words = [...nameWords, ...alterEgoWords];
        const initials = words.map((word) => word[0]);
        appendToGroups(nameIndex.entriesByName, [nameWords.join(''), words.join('')], entry);
        appendToGroups(nameIndex.entriesByAlterEgo, [alterEgoWords.join('')], entry);
        appendToGroups(nameIndex.recordsByWordInitial, initials, record);
    }
    return nameIndex;
}

function createImportIndex({entriesByType}) {
    const entries = [...entriesByType.character, ...entriesByType.tactic, ...entriesByType.crisis];
    return {
        entriesByCode: new Map(entries.map((entry) => [getExportCode(entry), entry])),
        // A roster code needs no names, so they are normalized on first use.
        getNameIndex: once(() => createNameIndex(entries)),
    };
}

/** Returns the lookup tables of `catalog`, which are built once. */
export const getImportIndex = memoizeByIdentity(createImportIndex);
