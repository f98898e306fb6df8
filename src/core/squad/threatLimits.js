import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

const STANDARD_THREAT_LIMITS = [15, 16, 17, 18, 19, 20];

/** Returns the limits of all crises in the catalog, ascending, because the opponent's crisis can set the limit too. */
export function listThreatLimits(catalog) {
    const threatLimits = catalog.entriesByType.crisis.map(({threat}) => threat).filter(Boolean);
    return threatLimits.length > 0 ? sortBy(uniq(threatLimits)) : STANDARD_THREAT_LIMITS;
}

/** Returns the entries of the crises in a resolved roster that set `threatLimit`. */
export function listCrisesWithLimit({sections}, threatLimit) {
    return [...sections.secure, ...sections.extract].filter(({entry, isAvailable}) => isAvailable && entry.threat === threatLimit).map(({entry}) => entry);
}

/** Returns the one of `threatLimits` that most of the roster's crises set. A tie gives the lowest. */
export function getDefaultThreatLimit(roster, threatLimits) {
    return maxBy(threatLimits, (threatLimit) => listCrisesWithLimit(roster, threatLimit).length);
}
