import difference from 'lodash/difference';
import {getDistinguishingAlterEgo} from 'core/catalog/getDistinguishingAlterEgo';
import {getRowsByIds} from 'core/catalog/getRowsByIds';

/** Joins the parts of a subtitle, leaving out empty ones. The non-breaking space keeps a wrapped line from starting with the separator. */
export function joinDetails(details) {
    return details.filter(Boolean).join('\u00a0· ');
}

/** Returns an entry's one-line subtitle, such as "Leads Skywatch · Far Orbit". */
export function describeEntry(entry, catalog, t) {
    const getNames = (affiliationIds) => getRowsByIds(catalog.affiliationsById, affiliationIds).map(({name}) => name);

    switch (entry.type) {
        case 'tactic':
            return joinDetails(getNames(entry.affiliationIds)) || t('common:entry.anyAffiliation');
        case 'crisis':
            return t(`common:entry.${entry.row.kind}`);
        case 'boxSet':
            return describeBoxSet(entry.row, catalog, t);
        default: {
            const leaderships = getNames(entry.ledAffiliationIds).map((affiliation) => t('common:entry.leads', {affiliation}));
            const memberships = getNames(difference(entry.affiliationIds, entry.ledAffiliationIds));
            const affiliations = joinDetails([...leaderships, ...memberships]) || t('common:entry.unaffiliated');
            return joinDetails([getDistinguishingAlterEgo(entry, catalog), affiliations]);
        }
    }
}

function describeBoxSet({sku, miniatureIds, cardIds}, catalog, t) {
    const miniatureCount = getRowsByIds(catalog.miniaturesById, miniatureIds).length;
    const cardCount = getRowsByIds(catalog.cardsById, cardIds).length;

    return joinDetails([
        sku,
        miniatureCount > 0 && t('common:entry.miniatureCount', {count: miniatureCount}),
        cardCount > 0 && t('common:entry.cardCount', {count: cardCount}),
    ]);
}
