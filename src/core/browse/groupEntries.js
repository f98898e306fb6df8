import {FACETS} from './facets';
import {sortAffiliationIds} from './sortEntries';

export function canGroupByAffiliation(entryType) {
    return FACETS.affiliation.entryTypes.includes(entryType);
}

/**
 * Groups `entries`, in their order, under each of their affiliations. While `filters` selects affiliations, only those have a group.
 *
 * @returns {Array<{affiliationId: ?string, entries: object[]}>}
 */
export function groupByAffiliation(entries, affiliationsById, filters = []) {
    const entriesByAffiliationId = new Map();
    for (const entry of entries) {
        for (const affiliationId of FACETS.affiliation.getValues(entry)) {
            if (!entriesByAffiliationId.has(affiliationId)) {
                entriesByAffiliationId.set(affiliationId, []);
            }
            entriesByAffiliationId.get(affiliationId).push(entry);
        }
    }

    const selectedIds = filters.filter(({facet}) => facet === 'affiliation').map(({value}) => value);
    const groupIds = [...entriesByAffiliationId.keys()].filter((id) => selectedIds.length === 0 || selectedIds.includes(id));
    return sortAffiliationIds(groupIds, affiliationsById).map((affiliationId) => ({affiliationId, entries: entriesByAffiliationId.get(affiliationId)}));
}
