import {describe, expect, it} from 'vitest';
import {convertBattleScribe} from '../../../src/catalog/battleScribe/convertBattleScribe.js';
import {
    buildCharacterXml,
    buildDataFiles,
    buildEntryXml,
    buildForceXml,
    buildProfileXml,
    buildStatProfileXml,
    buildTacticXml,
} from '../support/battleScribeXml.js';

function convertEntry(entry) {
    return convertBattleScribe(buildDataFiles([entry, buildCharacterXml()]));
}

function convertCard(entry) {
    return convertEntry(entry).catalogFile.cards[0];
}

describe('a tactic entry', () => {
    it('becomes a card restricted to its affiliation', () => {
        expect(convertCard(buildTacticXml({values: {Affiliation: 'Skywatch', Type: 'Active / Reactive'}}))).toEqual({
            id: 'tactic-air-cover',
            kind: 'tactic',
            name: 'Air Cover',
            text: 'Pay 2 {power}.',
            stats: {timing: 'either', abilities: []},
            restrictionAffiliationIds: ['affiliation-skywatch'],
        });
    });

    it('keeps the qualifier of its timing in the text', () => {
        expect(convertCard(buildTacticXml({values: {Type: 'Active: Action'}}))).toMatchObject({text: '**Action**\nPay 2 {power}.', stats: {timing: 'active'}});
    });
});

describe('a crisis entry', () => {
    it('becomes a card without the threat in its name', () => {
        const values = {Type: 'Extraction', Threat: 17, Setup: 'Place 3 vaults.', Scoring: '1 point a vault.', Details: 'Interact (Vault): Open it.'};
        const entry = buildEntryXml({name: 'VAULT', profiles: [buildProfileXml('Crisis', '(17) BREACH OF THE VAULT!', values)]});

        expect(convertCard(entry)).toEqual({
            id: 'crisis-vault',
            kind: 'crisis_extract',
            name: 'Breach of the Vault!',
            threat: 17,
            text: '**Interact (Vault)**: Open it.',
            stats: {setup: 'Place 3 vaults.', scoring: '1 point a vault.'},
        });
    });
});

describe('a conditions entry', () => {
    it('becomes one glossary term for each profile', () => {
        const profiles = ['SOAKED', 'DEAFENED'].map((name) => buildProfileXml('Special Conditions', name, {'Special Rules': 'Lose 1 {PWR}.'}));

        expect(convertEntry(buildEntryXml({name: 'Conditions', profiles})).catalogFile.glossaryTerms).toMatchObject([
            {term: 'Soaked', body: 'Lose 1 {power}.'},
            {term: 'Deafened'},
        ]);
    });
});

describe('a roster force', () => {
    it('becomes a format with its banned and restricted cards', () => {
        const entries = [
            buildCharacterXml(),
            buildTacticXml({name: 'TAXI', categoryNames: ['Restricted - League']}),
            buildTacticXml({categoryNames: ['Banned - League']}),
        ];
        const maximums = {
            Character: 10,
            'Team Tactics Cards': 8,
            'Crisis - Secure': 3,
            'Crisis - Extraction': 4,
            'Banned - League': 0,
            'Restricted - League': 2,
        };
        const forces = [buildForceXml('Roster - League', maximums), buildForceXml('Squad - League', maximums)];

        expect(convertBattleScribe(buildDataFiles(entries, forces)).catalogFile.rosterFormats).toEqual([
            {
                id: 'format-roster-league',
                name: 'League',
                maxCharacterCount: 10,
                maxTacticCount: 8,
                secureCrisisCount: 3,
                extractCrisisCount: 4,
                enforcesTacticAffiliation: false,
                maxRestrictedCount: 2,
                restrictedCardIds: ['tactic-taxi'],
                bannedCardIds: ['tactic-air-cover'],
            },
        ]);
    });
});

describe('the conversion report', () => {
    it.each([
        ['a catalog has no equivalent of the profile type "Gadget"', buildEntryXml({name: 'JET PACK', profiles: [buildProfileXml('Gadget', 'JET PACK', {})]})],
        [
            'stats.sides[0].stamina must be a non-negative integer, received "?"',
            buildCharacterXml({name: 'ROOK', statProfiles: [buildStatProfileXml('Healthy', {Stamina: '?'})]}),
        ],
        ['its affiliation "Skywach" is not a category of the game system', buildTacticXml({values: {Affiliation: 'Skywach'}})],
        ['it accompanies "KESTREL", which matches no converted character', buildCharacterXml({name: 'KITE DRONES [KESTREL]'})],
    ])('lists an entry that is skipped alone because %s', (reason, entry) => {
        expect(convertEntry(entry)).toMatchObject({skippedEntries: [{reason}], catalogFile: {cards: [{name: 'Stormcaller'}]}});
    });

    it('warns about a symbol that has no icon', () => {
        expect(convertEntry(buildTacticXml({values: {Rules: 'Reveal a {KITE} token.'}})).warnings).toEqual([
            {name: 'AIR COVER', reason: 'the symbol {KITE} has no icon, and is written as "kite"'},
        ]);
    });

    it('warns about a profile of a character that is not an ability', () => {
        const entry = buildCharacterXml({name: 'ROOK', abilityProfiles: [buildProfileXml('Gadget', 'JET PACK', {})]});

        expect(convertEntry(entry).warnings).toEqual([{name: 'ROOK', reason: expect.stringContaining('"JET PACK" is omitted')}]);
    });
});
