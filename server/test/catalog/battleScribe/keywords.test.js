import {describe, expect, it} from 'vitest';
import {convertBattleScribe} from '../../../src/catalog/battleScribe/convertBattleScribe.js';
import {buildCharacterXml, buildDataFiles, buildInnateProfileXml, buildStatProfileXml} from '../support/battleScribeXml.js';

/** Converts one character for each of `profiles`. */
function convertCharacters(profiles, overrides) {
    const entries = profiles.map((profile, index) => buildCharacterXml({id: index, abilityProfiles: [profile], ...overrides}));
    return convertBattleScribe(buildDataFiles(entries)).catalogFile;
}

function repeatProfile(count, name, text) {
    return Array(count).fill(buildInnateProfileXml(name, text));
}

describe('an innate ability', () => {
    it.each([
        ['15 characters share its text', repeatProfile(15, 'ROOF RUNNER'), 'Roof Runner'],
        ['it has a parameter and 2 characters share its text', repeatProfile(2, 'REGENERATE [ 2]'), 'Regenerate [2]'],
        ['it has no text', repeatProfile(1, 'AMPHIBIOUS', ''), 'Amphibious'],
    ])('becomes a keyword when %s', (_description, profiles, expectedKeyword) => {
        expect(convertCharacters(profiles).cards[0].stats).toMatchObject({
            sides: [{keywords: [expectedKeyword]}, {keywords: [expectedKeyword]}],
            abilities: [],
        });
    });

    it.each([
        ['14 characters share its text', repeatProfile(14, 'ROOF RUNNER'), {}],
        ['its text differs between characters', ['Rook', 'Kestrel'].map((name) => buildInnateProfileXml(`GRUDGE [${name}]`, `Add 1 die against ${name}.`)), {}],
        [
            'only the forms of one character share it',
            repeatProfile(1, 'GRUDGE [ROOK]'),
            {statProfiles: [buildStatProfileXml('CALM'), buildStatProfileXml('GALE')]},
        ],
    ])('stays an ability when %s', (_description, profiles, overrides) => {
        expect(convertCharacters(profiles, overrides).cards[0].stats.abilities).toHaveLength(1);
    });
});

describe('a keyword', () => {
    it('is listed only on the side that has it', () => {
        const {cards} = convertCharacters(repeatProfile(2, 'REGENERATE [2] - Injured'));

        expect(cards[0].stats.sides).toMatchObject([{keywords: []}, {keywords: ['Regenerate [2]']}]);
    });

    it('takes its most frequent spelling', () => {
        const {cards} = convertCharacters([buildInnateProfileXml('ROOFRUNNER'), ...repeatProfile(14, 'ROOF RUNNER')]);

        expect(cards[0].stats.sides[0].keywords).toEqual(['Roof Runner']);
    });

    it('gives the glossary its most frequent definition', () => {
        const profiles = ['Ignores everything.', 'Ignores [BURN].', 'Ignores [BURN] or [CHILL].'].map((text) => buildInnateProfileXml('PROOF [BURN]', text));

        expect(convertCharacters(profiles).glossaryTerms).toEqual([
            {id: 'term-proof', term: 'Proof', body: 'Ignores [X].\nX is shown in brackets on the card.'},
        ]);
    });

    it('has no glossary term without a definition', () => {
        expect(convertCharacters(repeatProfile(1, 'AMPHIBIOUS', '')).glossaryTerms).toEqual([]);
    });
});
