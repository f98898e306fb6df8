import {randomUUID} from 'node:crypto';
import {buildAffiliation, buildCatalogFile, buildCharacter, buildCrisisCard, buildStatCard, buildTacticCard} from './catalogBuilders.js';

const CHARACTER_NAMES_BY_ID = {stormcaller: 'Stormcaller', elan: 'Élan', rook: 'R.O.O.K.', ktharr: 'K’Tharr the Exile', 'ash-walker': 'Ash-Walker'};
const CRISIS_CARDS = ['secure', 'extract'].flatMap((type) => [1, 2, 3].map((number) => ({id: `crisis-${type}-${number}`, kind: `crisis_${type}`})));

/** Returns a catalog file in which the default roster content is valid. */
export function buildRosterCatalogFile() {
    const characters = Object.entries(CHARACTER_NAMES_BY_ID).map(([id, name]) => buildCharacter({id, name}));
    return buildCatalogFile({
        affiliations: [buildAffiliation()],
        characters,
        cards: [
            ...characters.map(({id, name}) => buildStatCard({characterId: id, name, imagePath: `${id}.jpg`})),
            ...CRISIS_CARDS.map(buildCrisisCard),
            buildTacticCard(),
        ],
    });
}

export function buildRosterContent({characterIds = ['stormcaller'], customCardIds = [], ...overrides} = {}) {
    return {
        name: 'League night',
        affiliationId: null,
        formatId: null,
        characterRefs: [...characterIds.map((id) => ({id, custom: false})), ...customCardIds.map((id) => ({id, custom: true}))],
        tacticCardIds: [],
        crisisCardIds: CRISIS_CARDS.map(({id}) => id),
        catalogVersion: 1,
        ...overrides,
    };
}

export function buildCustomCardContent(overrides) {
    return {
        name: 'Tin Jackal',
        affiliationIds: [],
        threat: 3,
        healthyStamina: 5,
        injuredStamina: 5,
        physicalDefense: 4,
        energyDefense: 3,
        attackDefense: 2,
        speed: 'long',
        size: 2,
        abilities: [{name: 'Scrap Bite', type: 'attack', cost: 0, text: 'The target gains Bleed.'}],
        ...overrides,
    };
}

/** The edit was made `ageMs` before it is sent, on a device whose clock is `clockSkewMs` ahead. */
export function buildMutation({ageMs = 0, clockSkewMs = 0, ...overrides} = {}) {
    const deviceTimeMs = Date.now() + clockSkewMs;
    return {
        mutationId: randomUUID(),
        id: randomUUID(),
        baseRevision: 0,
        updatedAt: new Date(deviceTimeMs - ageMs).toISOString(),
        sentAt: new Date(deviceTimeMs).toISOString(),
        content: buildRosterContent(),
        ...overrides,
    };
}

/** Returns a mutation based on `record` that applies `changes` to its content, or deletes it if `changes` is null. */
export function buildEdit(record, changes, overrides) {
    return buildMutation({id: record.id, baseRevision: record.contentRevision, content: changes && {...record.content, ...changes}, ...overrides});
}

export function buildOwnedItemMutation({itemId = 'box-hc-01', quantity = 1, ...overrides} = {}) {
    return buildMutation({id: `box:${itemId}`, content: {itemType: 'box', itemId, quantity}, ...overrides});
}
