import orderBy from 'lodash/orderBy';
import {getCardEntry} from 'core/catalog/cardEntries';
import {createSearchIndex} from './createSearchIndex';
import {getEntrySearchFields} from './entryPassages';
import {indexEntries} from './searchEntries';

function listAffiliationItems({affiliations}) {
    return affiliations.map((affiliation) => ({key: `affiliation:${affiliation.id}`, type: 'affiliation', affiliation}));
}

function listErrataItems(catalog) {
    return orderBy(catalog.errata, 'date', 'desc')
        .filter(({cardId}) => catalog.cardsById.has(cardId))
        .map((errata) => ({key: `errata:${errata.id}`, type: 'errata', errata, entry: getCardEntry(catalog, catalog.cardsById.get(errata.cardId))}));
}

/** @returns {import('./createSearchIndex').SearchFields} */
export function getCatalogSearchFields(item) {
    switch (item.type) {
        case 'affiliation':
            return {name: item.affiliation.name};
        case 'errata':
            return {name: item.entry.name, tags: [['errata']], texts: [item.errata.summary, item.errata.text]};
        default:
            return getEntrySearchFields(item);
    }
}

/** Indexes the entries of every segment, the affiliations and the errata. The rules and the glossary have their own index. */
export function createCatalogIndex(catalog) {
    return [...indexEntries(catalog.entries), ...createSearchIndex([...listAffiliationItems(catalog), ...listErrataItems(catalog)], getCatalogSearchFields)];
}
