import {createSearchIndex} from './createSearchIndex';
import {getPassageFields, listEntryPassages} from './entryPassages';
import {normalizeText} from './normalizeText';
import {parseQuery} from './parseQuery';
import {searchItems} from './searchItems';

/**
 * Returns the passage that explains why `entry` matches `queryText`. It is computed for each visible row, not for each result.
 *
 * @returns {import('./entryPassages').Passage}
 */
export function findMatchingPassage(entry, queryText) {
    const passages = listEntryPassages(entry);
    const name = normalizeText(entry.name);
    const wordsOutsideName = parseQuery(queryText).words.filter((word) => !name.includes(word));
    if (wordsOutsideName.length === 0) {
        return passages[0];
    }

    // The words of a query may be spread over several passages, so each attempt asks for fewer of them.
    const index = createSearchIndex(passages, (passage) => getPassageFields([passage]));
    const result = searchItems(index, queryText)[0] ?? searchItems(index, wordsOutsideName.join(' '))[0] ?? searchItems(index, wordsOutsideName[0])[0];
    return result?.item ?? passages[0];
}
