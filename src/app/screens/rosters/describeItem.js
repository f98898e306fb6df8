import {getDistinguishingAlterEgo} from 'core/roster/exportRoster';
import {describeEntry, joinDetails} from 'app/i18n/describeEntry';

/** Returns the subtitle of a card in a roster of `affiliationId`, such as "Not owned · Leader". */
export function describeItem({entry, isRestricted, isMissing}, affiliationId, catalog, t) {
    // A crisis is listed under its kind, which is all that `describeEntry` would say.
    const description = entry.type !== 'crisis' && describeEntry(entry, catalog, t);

    return joinDetails([
        getDistinguishingAlterEgo(entry, catalog),
        isRestricted && t('rosters:restricted'),
        isMissing && t('rosters:notOwned'),
        entry.ledAffiliationIds.includes(affiliationId) ? t('rosters:leader') : description,
    ]);
}
