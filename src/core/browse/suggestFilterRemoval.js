import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import {removeFilters} from './filters';

/**
 * Returns the filters of the one facet whose removal reveals the most matches, else every filter when only that reveals any, else null.
 *
 * @param {import('./filters').Filter[]} filters
 * @param {(filters: import('./filters').Filter[]) => number} countMatches
 * @returns {?{removedFilters: import('./filters').Filter[], hiddenCount: number}}
 */
export function suggestFilterRemoval(filters, countMatches) {
    const visibleCount = countMatches(filters);
    const createSuggestion = (removedFilters) => ({removedFilters, hiddenCount: countMatches(removeFilters(filters, removedFilters)) - visibleCount});

    const facetSuggestion = maxBy(Object.values(groupBy(filters, 'facet')).map(createSuggestion), 'hiddenCount');
    return [facetSuggestion, createSuggestion(filters)].find((suggestion) => suggestion?.hiddenCount > 0) ?? null;
}
