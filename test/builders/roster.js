import kebabCase from 'lodash/kebabCase';
import {createRosterContent} from 'core/roster/rosterContent';
import {buildAffiliation, buildCharacter, buildCrisisCard, buildRosterFormat, buildStatCard, buildTacticCard} from './catalog';

const CHARACTERS = [
    {name: 'Stormcaller', alterEgo: 'Imani Okafor', affiliationIds: ['skywatch']},
    {name: 'Kestrel', threat: 3, affiliationIds: ['skywatch']},
    {name: 'Élan', threat: 2},
    {name: 'K’Tharr, the Exile', threat: 5},
    {name: 'R.O.O.K.'},
    {name: 'Old Fang', affiliationIds: ['wildkin']},
    {name: 'Ash-Walker', threat: 3},
    {name: 'Drone', threat: 2},
    {name: 'Drone 2', threat: 3},
    {id: 'vigil-elder', name: 'Vigil', alterEgo: 'Ruth Vance'},
    {id: 'vigil-heir', name: 'Vigil', alterEgo: 'Noor Haddad', threat: 3},
];

const TACTICS = [
    {name: 'Air Cover', restrictionAffiliationIds: ['skywatch']},
    {name: 'Call the Hunt', restrictionAffiliationIds: ['wildkin']},
    {name: 'Downlink'},
    {name: 'Plan B'},
    {name: 'Kestrel'},
];
const SECURE_NAMES = ['Ion Storm Hits the Grid', 'Bridge Out! Traffic Stalls', 'Reactor Alarms Sound', 'Harbor Fog Rolls In', 'Signal Towers Seized'];
const EXTRACT_NAMES = ['Vault Breach Downtown', 'Drone Parts Go Missing', 'Museum Relics Scattered', 'Witnesses on the Run', 'Serum Crates Adrift'];

function getCrisisIds(names) {
    return names.map((name) => `crisis-${kebabCase(name)}`);
}

export const SECURE_IDS = getCrisisIds(SECURE_NAMES);
export const EXTRACT_IDS = getCrisisIds(EXTRACT_NAMES);

/** Export codes count up from `firstCode`. */
function addExportCodes(cards, firstCode) {
    return cards.map((card, index) => ({...card, exportCode: String(firstCode + index).padStart(8, '0')}));
}

/** Builds catalog tables with enough cards for any roster. Codes start at 00100101 (characters), 00100201 (tactics), 00100301 and 00100401. */
export function buildRosterTables(overrides) {
    const characters = CHARACTERS.map(buildCharacter);
    const statCards = characters.map(({id, name, threat}) => buildStatCard({name, characterId: id, threat}));
    const secureCards = SECURE_NAMES.map((name) => buildCrisisCard({name}));
    const extractCards = EXTRACT_NAMES.map((name) => buildCrisisCard({name, kind: 'crisis_extract', threat: 17}));

    return {
        affiliations: [buildAffiliation({leaderIds: ['stormcaller']}), buildAffiliation({name: 'Wildkin'})],
        characters,
        cards: [
            ...addExportCodes(statCards, 100101),
            ...addExportCodes(TACTICS.map(buildTacticCard), 100201),
            ...addExportCodes(secureCards, 100301),
            ...addExportCodes(extractCards, 100401),
        ],
        rosterFormats: [buildRosterFormat()],
        ...overrides,
    };
}

export function buildCharacterRefs(characterIds) {
    return characterIds.map((id) => ({id, custom: false}));
}

/** Builds a roster that is valid in the Classic format of `buildRosterTables`. */
export function buildRosterContent(overrides) {
    return createRosterContent({
        name: 'League night',
        affiliationId: 'skywatch',
        characterRefs: buildCharacterRefs(['stormcaller']),
        tacticCardIds: ['tactic-air-cover'],
        crisisCardIds: [...SECURE_IDS.slice(0, 3), ...EXTRACT_IDS.slice(0, 3)],
        catalogVersion: 1,
        ...overrides,
    });
}
