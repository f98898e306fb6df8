import {getKeywordBaseName} from 'core/cardText/keywords';
import {ENTRY_TYPES} from 'core/catalog/entries';

/** The affiliation value of a character that has none, and of a tactic that any affiliation may use. */
export const NO_AFFILIATION = null;

export const ENTRY_TYPE_BY_CARD_TYPE = {active: 'tactic', reactive: 'tactic', crisis_secure: 'crisis', crisis_extract: 'crisis'};

function getCardTypes({type, row}) {
    if (type === 'crisis') {
        return [row.kind];
    }
    return row.stats.timing === 'either' ? ['active', 'reactive'] : [row.stats.timing];
}

function getKeywords({cards}) {
    return cards.flatMap(({stats}) => stats.sides ?? []).flatMap(({keywords}) => keywords.map(getKeywordBaseName));
}

/**
 * The properties that entries can be filtered by, in display order.
 * `getValues(entry, isEntryOwned)` is called only for an entry of one of the facet's `entryTypes`.
 */
export const FACETS = {
    affiliation: {
        entryTypes: ['character', 'tactic', 'miniature', 'boxSet'],
        getValues: ({affiliationIds}) => (affiliationIds.length > 0 ? affiliationIds : [NO_AFFILIATION]),
    },
    cardType: {entryTypes: ['tactic', 'crisis'], getValues: getCardTypes},
    threat: {entryTypes: ['character'], getValues: ({threat}) => [threat]},
    threatLimit: {entryTypes: ['crisis'], getValues: ({threat}) => [threat]},
    keyword: {entryTypes: ['character'], getValues: getKeywords},
    leader: {entryTypes: ['character'], isToggle: true, getValues: ({ledAffiliationIds}) => [ledAffiliationIds.length > 0]},
    owned: {entryTypes: ENTRY_TYPES, isToggle: true, getValues: (entry, isEntryOwned) => [isEntryOwned(entry)]},
};

/** Returns the names of the facets that apply to `entryType`, or of every facet when it is null. */
export function listFacets(entryType) {
    return Object.keys(FACETS).filter((facet) => entryType === null || FACETS[facet].entryTypes.includes(entryType));
}
