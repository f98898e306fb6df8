import {getDistinguishingAlterEgo} from 'core/roster/exportRoster';
import {describeEntry, joinDetails} from 'app/i18n/describeEntry';

/** A member of the roster's affiliation shows that one only. A crisis has none. */
function describeMembership(entry, affiliationId, catalog, t) {
    if (entry.ledAffiliationIds.includes(affiliationId)) {
        return t('rosters:leader');
    }
    if (entry.affiliationIds.includes(affiliationId)) {
        return catalog.affiliationsById.get(affiliationId).name;
    }
    return entry.type === 'crisis' ? null : describeEntry(entry, catalog, t);
}

/** Returns the subtitle of a card in a roster of `affiliationId`, such as "Not owned · Leader". */
export function describeItem({entry, isRestricted, isMissing}, affiliationId, catalog, t) {
    return joinDetails([
        getDistinguishingAlterEgo(entry, catalog),
        isRestricted && t('rosters:restricted'),
        isMissing && t('rosters:notOwned'),
        describeMembership(entry, affiliationId, catalog, t),
    ]);
}
