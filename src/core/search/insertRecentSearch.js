import uniqBy from 'lodash/uniqBy';
import {splitWords} from './normalizeText';

const MAX_RECENT_SEARCH_COUNT = 8;
const MAX_RECENT_SEARCH_LENGTH = 100;

/** Puts `queryText` first, in place of any search with the same words. A query with no word, or a pasted passage, is not recorded. */
export function insertRecentSearch(recentSearches, queryText) {
    const search = queryText.trim();
    if (search.length > MAX_RECENT_SEARCH_LENGTH || splitWords(search).length === 0) {
        return recentSearches;
    }
    return uniqBy([search, ...recentSearches], (text) => splitWords(text).join('')).slice(0, MAX_RECENT_SEARCH_COUNT);
}
