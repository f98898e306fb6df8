import {buildThemedRoster} from './buildThemedRoster.js';

const TIN_JACKAL_ID = '5a3c1e52-7b0d-4c8e-9f14-2d6a8b7c9e01';

export const SAMPLE_DISPLAY_NAME = 'Skybound';

export const SAMPLE_OWNED_ITEMS = [
    {itemType: 'box', itemId: 'box-hc-01', quantity: 1},
    {itemType: 'box', itemId: 'box-hc-02', quantity: 1},
    {itemType: 'box', itemId: 'box-hc-05', quantity: 1},
    {itemType: 'box', itemId: 'box-hc-11', quantity: 1},
    {itemType: 'box', itemId: 'box-hc-17', quantity: 1},
    {itemType: 'miniature', itemId: 'miniature-madame-basilisk', quantity: 1},
    {itemType: 'card', itemId: 'stat-madame-basilisk', quantity: 1},
    {itemType: 'card', itemId: 'tactic-rolling-blackout', quantity: 2},
];

export const SAMPLE_CUSTOM_CARDS = [
    {
        id: TIN_JACKAL_ID,
        ageDays: 6,
        content: {
            name: 'Tin Jackal',
            affiliationIds: ['iron-syndicate'],
            threat: 3,
            healthyStamina: 5,
            injuredStamina: 5,
            physicalDefense: 4,
            energyDefense: 3,
            attackDefense: 2,
            speed: 'long',
            size: 2,
            abilities: [
                {name: 'Scrap Bite', type: 'attack', cost: 0, damageType: 'physical', range: '2', strength: 5, text: 'The target gains Bleed.'},
                {name: 'Salvage', type: 'active', cost: 2, text: 'Repair 2 {damage}, then advance {short} toward the nearest terrain.'},
            ],
        },
    },
    {
        ageDays: 15,
        content: {
            name: 'Paper Moth',
            affiliationIds: ['night-circuit', 'hollow-court'],
            threat: 2,
            healthyStamina: 4,
            injuredStamina: 3,
            physicalDefense: 2,
            energyDefense: 2,
            attackDefense: 4,
            speed: 'medium',
            size: 1,
            abilities: [
                {name: 'Wing Dust', type: 'attack', cost: 1, damageType: 'mystic', range: 'A2', strength: 4, text: '{wild} The target loses 1 {power}.'},
                {name: 'Fold Flat', type: 'reactive', cost: 2, text: 'When this character is attacked, add 2 dice to its defense roll.'},
            ],
        },
    },
    {
        ageDays: 30,
        content: {
            name: 'Harbor Light',
            affiliationIds: ['skywatch'],
            threat: 5,
            healthyStamina: 8,
            injuredStamina: 6,
            physicalDefense: 4,
            energyDefense: 5,
            attackDefense: 3,
            speed: 'short',
            size: 4,
            abilities: [
                {name: 'Sweeping Beam', type: 'attack', cost: 2, damageType: 'energy', range: 'B4', strength: 6, text: '{critical} The target gains Shock.'},
                {name: 'Safe Passage', type: 'innate', text: 'Allies within {range} 2 may reroll 1 defense die.'},
            ],
        },
    },
];

const LEAGUE_CHARACTER_IDS = ['stormcaller', 'captain-zenith', 'kestrel', 'elan', 'ktharr-the-exile', 'rook', 'old-fang', 'ash-walker', 'apogee', 'thornhart'];

/** Returns a published roster saved before any errata, an incomplete one with a custom card, and a shared one that breaks a rule. */
export function buildSampleRosters(catalog) {
    const leagueNight = buildThemedRoster({name: 'League night', affiliationId: 'skywatch'}, catalog);
    const heavyMetal = buildThemedRoster({name: 'Heavy metal', affiliationId: 'iron-syndicate'}, catalog, 3);
    const midnightCourt = buildThemedRoster({name: 'Midnight court', affiliationId: 'hollow-court'}, catalog, 6);

    return [
        {
            visibility: 'public',
            ageDays: 2,
            content: {...leagueNight, characterRefs: LEAGUE_CHARACTER_IDS.map((id) => ({id, custom: false})), catalogVersion: 0},
        },
        {
            visibility: 'private',
            ageDays: 5,
            content: {
                ...heavyMetal,
                characterRefs: [...heavyMetal.characterRefs.slice(0, 5), {id: TIN_JACKAL_ID, custom: true}],
                tacticCardIds: heavyMetal.tacticCardIds.slice(0, 4),
                crisisCardIds: heavyMetal.crisisCardIds.slice(0, 4),
            },
        },
        {
            visibility: 'link',
            ageDays: 35,
            content: {
                ...midnightCourt,
                characterRefs: midnightCourt.characterRefs.slice(0, 9),
                tacticCardIds: [...midnightCourt.tacticCardIds.slice(0, 9), 'tactic-call-the-hunt'],
            },
        },
    ];
}
