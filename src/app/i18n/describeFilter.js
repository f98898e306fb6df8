import {NO_AFFILIATION} from 'core/browse/facets';

const MAX_NAMED_FILTER_COUNT = 2;

/** A catalog update can retire an affiliation while it is selected. */
function getAffiliationName(affiliationId, catalog) {
    return (catalog.affiliationsById.get(affiliationId) ?? catalog.retiredAffiliationsById.get(affiliationId))?.name ?? affiliationId;
}

/** Returns a filter's label, such as "Skywatch" or "Threat 3". */
export function describeFilter({facet, value}, catalog, t) {
    switch (facet) {
        case 'affiliation':
            return value === NO_AFFILIATION ? t('common:entry.unaffiliated') : getAffiliationName(value, catalog);
        case 'cardType':
            return t(`catalog:filters.cardTypes.${value}`);
        case 'keyword':
            return value;
        case 'threat':
        case 'threatLimit':
            return t(`catalog:filters.${facet}`, {value});
        default:
            return t(`catalog:filters.facets.${facet}`);
    }
}

/** Returns the quoted labels of a few filters, or "these filters" for more. */
export function describeFilters(filters, catalog, t) {
    if (filters.length > MAX_NAMED_FILTER_COUNT) {
        return t('catalog:filters.these');
    }
    return filters.map((filter) => t('catalog:filters.quoted', {filter: describeFilter(filter, catalog, t)})).join(', ');
}
