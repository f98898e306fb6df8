import {describeEntry, joinDetails} from 'app/i18n/describeEntry';
import {getDistinguishingAlterEgo} from 'core/catalog/getDistinguishingAlterEgo';

/** A member of the roster's affiliation shows that one only. A crisis is listed under its kind, so it needs no description. */
function describeMembership(entry, affiliationId, catalog, t) {
    if (!entry.affiliationIds.includes(affiliationId)) {
        return entry.type === 'crisis' ? null : describeEntry(entry, catalog, t);
    }
    const membership = entry.ledAffiliationIds.includes(affiliationId) ? t('rosters:leader') : catalog.affiliationsById.get(affiliationId).name;
    return joinDetails([getDistinguishingAlterEgo(entry, catalog), membership]);
}

/** Returns the subtitle of a card in a roster of `affiliationId`, such as "Not owned · Leader". */
export function describeItem({entry, isRestricted, isMissing}, affiliationId, catalog, t) {
    return joinDetails([isRestricted && t('rosters:restricted'), isMissing && t('rosters:notOwned'), describeMembership(entry, affiliationId, catalog, t)]);
}
