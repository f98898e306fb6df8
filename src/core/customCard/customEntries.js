import {createEntry, getAffiliationFields, getEntryKey} from 'core/catalog/entries';
import {convertToStatCard} from './statCard';

/**
 * Returns a custom card as a character entry, which lists, search, filters and rosters treat like any other.
 * The entry carries the card as `customCard`, because another player's card is not in the store.
 */
export function createCustomEntry({id, content}, catalog) {
    return createEntry(
        'character',
        {id, name: content.name, threat: content.threat, alterEgo: null},
        {
            key: getEntryKey('custom', id),
            isCustom: true,
            customCard: {id, content},
            cards: [convertToStatCard({id, content})],
            ...getAffiliationFields(content.affiliationIds, catalog),
        },
    );
}

/** Returns the entries of `customCards` by custom card id. */
export function indexCustomEntries(customCards, catalog) {
    return new Map(customCards.map((customCard) => [customCard.id, createCustomEntry(customCard, catalog)]));
}
