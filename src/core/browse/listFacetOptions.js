import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import {ENTRY_TYPE_BY_CARD_TYPE, FACETS} from './facets';
import {sortAffiliationIds} from './sortEntries';

function sortValues(facet, values, affiliationsById) {
    switch (facet) {
        case 'affiliation':
            return sortAffiliationIds(uniq(values), affiliationsById);
        case 'cardType':
            return Object.keys(ENTRY_TYPE_BY_CARD_TYPE).filter((cardType) => values.includes(cardType));
        case 'keyword': {
            const countsByKeyword = countBy(values);
            return sortBy(uniq(values), [(keyword) => -countsByKeyword[keyword], String]);
        }
        default:
            return sortBy(uniq(values).filter(Number.isInteger));
    }
}

/**
 * Returns a filter for each value of `facet` that occurs in `entries`, in display order. The most common keywords come first.
 *
 * @returns {import('./filters').Filter[]}
 */
export function listFacetOptions(facet, entries, affiliationsById) {
    const {entryTypes, getValues} = FACETS[facet];
    const values = entries.filter(({type}) => entryTypes.includes(type)).flatMap((entry) => getValues(entry));
    return sortValues(facet, values, affiliationsById).map((value) => ({facet, value}));
}
