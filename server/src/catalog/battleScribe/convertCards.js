import {CatalogError} from '../CatalogError.js';
import {findAffiliation, UNAFFILIATED_NAME} from './affiliations.js';
import {convertInteger, convertText} from './convertText.js';
import {convertToTitleCase} from './convertToTitleCase.js';

const CRISIS_KINDS_BY_TYPE = new Map([
    ['secure', 'crisis_secure'],
    ['extract', 'crisis_extract'],
    ['extraction', 'crisis_extract'],
]);
const THREAT_PREFIX_PATTERN = /^\(\d+\) ?/;

function getCardProfile({profiles: [profile, ...otherProfiles]}, reportWarning) {
    for (const {name} of otherProfiles) {
        reportWarning(`its profile "${name}" is omitted, because a tactic or crisis has one profile`);
    }
    return profile;
}

function getRestrictionAffiliationIds(affiliationName, affiliations) {
    if (!affiliationName || affiliationName === UNAFFILIATED_NAME) {
        return [];
    }
    const affiliation = findAffiliation(affiliations, affiliationName);
    if (!affiliation) {
        throw new CatalogError(`its affiliation "${affiliationName}" is not a category of the game system`);
    }
    return [affiliation.id];
}

export function convertTactic(entry, {affiliations, reportWarning}) {
    const {name, values} = getCardProfile(entry, reportWarning);
    // The type is "Active", "Reactive" or "Active / Reactive", with an optional qualifier: "Active: Action".
    const [timing, qualifier] = (values.Type ?? '').split(/ ?: ?/);
    const text = convertText(values.Rules, reportWarning);
    const card = {
        id: `tactic-${entry.id}`,
        kind: 'tactic',
        name: convertToTitleCase(name),
        text: qualifier ? `**${qualifier}**\n${text}` : text,
        stats: {timing: timing.includes('/') ? 'either' : timing.toLowerCase(), abilities: []},
        restrictionAffiliationIds: getRestrictionAffiliationIds(values.Affiliation, affiliations),
    };
    return {cards: [card]};
}

export function convertCrisis(entry, {reportWarning}) {
    const {name, values} = getCardProfile(entry, reportWarning);
    const card = {
        id: `crisis-${entry.id}`,
        kind: CRISIS_KINDS_BY_TYPE.get(values.Type?.toLowerCase()) ?? values.Type,
        name: convertToTitleCase(name.replace(THREAT_PREFIX_PATTERN, '')),
        threat: convertInteger(values.Threat),
        text: convertText(values.Details, reportWarning),
        stats: {setup: convertText(values.Setup, reportWarning), scoring: convertText(values.Scoring, reportWarning)},
    };
    return {cards: [card]};
}
