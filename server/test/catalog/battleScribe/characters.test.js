import {describe, expect, it} from 'vitest';
import {convertBattleScribe} from '../../../src/catalog/battleScribe/convertBattleScribe.js';
import {buildCharacterXml, buildDataFiles, buildInnateProfileXml, buildProfileXml, buildStatProfileXml} from '../support/battleScribeXml.js';

function convertEntries(...entries) {
    return convertBattleScribe(buildDataFiles(entries)).catalogFile;
}

function convertAbilities(...abilityProfiles) {
    return convertEntries(buildCharacterXml({abilityProfiles})).cards[0].stats.abilities;
}

describe('a character entry', () => {
    it('becomes a character, its stat card and a miniature', () => {
        expect(convertEntries(buildCharacterXml({id: '1a2b', name: ' STORMCALLER (Zo&#233; O&apos;Dea) {BETA}'}))).toMatchObject({
            characters: [{id: 'character-1a2b', name: 'Stormcaller', alterEgo: "Zoé O'Dea", threat: 4, cardIds: ['stat-1a2b']}],
            cards: [{id: 'stat-1a2b', kind: 'stat', name: 'Stormcaller', characterId: 'character-1a2b', threat: 4}],
            miniatures: [{name: 'Stormcaller', characterIds: ['character-1a2b']}],
        });
    });

    it('has its name converted when the accents are decomposed', () => {
        expect(convertEntries(buildCharacterXml({name: 'ÉLAN'.normalize('NFD')})).characters[0].name).toBe('Élan');
    });

    it('has its healthy side first', () => {
        const statProfiles = [buildStatProfileXml('Injured', {Stamina: 5, Speed: 'S'}), buildStatProfileXml('Healthy')];

        expect(convertEntries(buildCharacterXml({statProfiles})).cards[0].stats.sides).toMatchObject([
            {side: 'healthy', stamina: 6, speed: 'medium', size: 2, physicalDefense: 3, energyDefense: 4, mysticDefense: 5},
            {side: 'injured', stamina: 5, speed: 'short'},
        ]);
    });

    it('has one side when its injured profile is a placeholder', () => {
        const statProfiles = [buildStatProfileXml('Healthy'), buildStatProfileXml('Injured', {Stamina: '-'})];

        expect(convertEntries(buildCharacterXml({statProfiles})).cards[0].stats.sides).toMatchObject([{side: 'healthy'}]);
    });

    it('gets one card for each form, with its own and the shared abilities', () => {
        const statProfiles = ['Normal - Healthy', 'MIST - Healthy', 'ESCAPE POD (MK2)'].map((name) => buildStatProfileXml(name));
        const abilityProfiles = ['NORMAL - JAB', 'MIST - DRIFT', 'ESCAPE POD - EJECT', 'WEATHER EYE'].map((name) => buildInnateProfileXml(name));

        expect(convertEntries(buildCharacterXml({statProfiles, abilityProfiles})).cards).toMatchObject([
            {name: 'Stormcaller', threat: 4, stats: {abilities: [{name: 'Jab'}, {name: 'Weather Eye'}]}},
            {name: 'Stormcaller (Mist)', threat: null, stats: {abilities: [{name: 'Drift'}, {name: 'Weather Eye'}]}},
            {name: 'Escape Pod (MK2)', threat: null, stats: {abilities: [{name: 'Eject'}, {name: 'Weather Eye'}]}},
        ]);
    });

    it('takes affiliations from its categories', () => {
        const categoryNames = ['Character', 'Skywatch', 'Skywatch - Reserves', 'Night Market'];

        expect(convertEntries(buildCharacterXml({categoryNames})).characters[0].affiliationIds).toEqual(['affiliation-skywatch', 'affiliation-night-market']);
    });

    it('leads the affiliation that its leadership names', () => {
        const categoryNames = ['Skywatch', 'Night Market'];
        const abilityProfiles = [buildProfileXml('Leadership', 'ON MY WING (AFFILIATION: SKYWATCH)', {'Special Rules': 'Allies add 1 die.'})];

        expect(convertEntries(buildCharacterXml({categoryNames, abilityProfiles})).affiliations).toMatchObject([
            {name: 'Skywatch', leaderIds: ['character-stormcaller']},
            {name: 'Night Market', leaderIds: []},
        ]);
    });
});

describe('a companion entry', () => {
    it('becomes a card of each parent, whose names may contain commas', () => {
        const names = ['KITE DRONES [ROOK, SKY MARSHAL, KESTREL]', 'ROOK', 'ROOK, SKY MARSHAL', 'KESTREL'];

        const {characters} = convertEntries(...names.map((name, index) => buildCharacterXml({name, id: index})));

        expect(characters.map(({cardIds}) => cardIds)).toEqual([['stat-1'], ['stat-2', 'stat-2-0'], ['stat-3', 'stat-3-0']]);
    });

    it('does not turn its category into an affiliation', () => {
        const companion = buildCharacterXml({name: 'KITE DRONES [STORMCALLER]', categoryNames: ['Sidekicks']});

        expect(convertEntries(buildCharacterXml(), companion).affiliations).toEqual([]);
    });
});

describe('an ability profile', () => {
    it('becomes an attack', () => {
        const values = {Type: 'Enrg\t', Range: 'B3', Strength: 6, Cost: 0, 'Special Rules': '- Gain 1 {PWR}.\n- {WILD} Jolt: Deal 1 {DMG}.'};

        expect(convertAbilities(buildProfileXml('Attacks', '  FORKED BOLT', values))).toEqual([
            {
                name: 'Forked Bolt',
                type: 'attack',
                cost: 0,
                damageType: 'energy',
                range: 'B3',
                strength: 6,
                text: 'Gain 1 {power}.\n{wild} **Jolt**: Deal 1 {damage}.',
            },
        ]);
    });

    it('becomes a superpower of one side', () => {
        const profile = buildProfileXml('Active Superpowers', 'LAST SQUALL - Injured', {Type: 'Active', Cost: 'X', 'Special Rules': 'Add X dice.'});

        expect(convertAbilities(profile)).toEqual([{name: 'Last Squall', type: 'active', side: 'injured', cost: 'X', text: 'Add X dice.'}]);
    });

    it.each([
        ['the profile type of another superpower', 'Active Superpowers', {Type: 'Innate', 'Special Rules': 'Add 1 die.'}],
        ['the profile type of a tactic', 'Team Tactics', {Affiliation: 'Innate', Type: '-', Rules: 'Add 1 die.'}],
        ['its text in the wrong characteristic', 'Innate Superpowers', {Type: 'Add 1 die.', 'Special Rules': ''}],
    ])('is converted when it has %s', (_description, typeName, values) => {
        expect(convertAbilities(buildProfileXml(typeName, 'WEATHER EYE', values))).toEqual([{name: 'Weather Eye', type: 'innate', text: 'Add 1 die.'}]);
    });
});
