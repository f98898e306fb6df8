import {describe, expect, it} from 'vitest';
import {formatProblem} from '../../src/catalog/CatalogError.js';
import {validateCatalogFile} from '../../src/catalog/file/validateCatalogFile.js';
import {
    buildAbility,
    buildBoxSet,
    buildCatalogFile,
    buildCharacter,
    buildCrisisCard,
    buildErrata,
    buildStatCard,
    buildTacticCard,
} from '../support/catalogBuilders.js';

function listProblems(tables) {
    try {
        validateCatalogFile(buildCatalogFile(tables));
        return [];
    } catch (error) {
        return error.problems.map(formatProblem);
    }
}

describe('validateCatalogFile', () => {
    it.each([null, 'text', {}, {schemaVersion: 2}])('rejects %j for its schemaVersion', (catalogFile) => {
        expect(() => validateCatalogFile(catalogFile)).toThrow('schemaVersion must be 1');
    });

    it('accepts the fields that GET /catalog adds to a row', () => {
        expect(listProblems({errata: [buildErrata({updatedAt: '2026-01-01T00:00:00.000Z', version: 3})]})).toEqual([]);
    });

    it.each([
        ['card is not a known field, expected one of schemaVersion, affiliations', {card: []}],
        ['cards must be an array of rows, received {}', {cards: {}}],
        ['cards[0]: row must be an object, received null', {cards: [null]}],
        ['cards[0]: id is required', {cards: [buildTacticCard({id: undefined})]}],
        ['cards[0]: id must be an id of 1 to 100 letters, digits, hyphens or underscores, received "Air Cover"', {cards: [buildTacticCard({id: 'Air Cover'})]}],
        ['cards "tactic-air-cover": id must be unique, but is at indexes 0 and 1', {cards: [buildTacticCard(), buildTacticCard()]}],
        ['cards "tactic-air-cover": txt is not a known field', {cards: [buildTacticCard({txt: ''})]}],
        ['kind must be one of stat, tactic, crisis_secure, crisis_extract, received "crisis"', {cards: [buildCrisisCard({kind: 'crisis'})]}],
        ['exportCode must be a string of 8 digits, received 10101', {cards: [buildTacticCard({exportCode: 10101})]}],
        ['threat is required when kind is crisis_secure', {cards: [buildCrisisCard({threat: null})]}],
        ['characterId is required when kind is stat', {cards: [buildStatCard({characterId: null})]}],
        ['characters "stormcaller": threat must be an integer from 0 to 99, received "4"', {characters: [buildCharacter({threat: '4'})]}],
        ['boxSets "box-hc-01": cardIds[1] must be an id', {boxSets: [buildBoxSet({cardIds: ['first', '']})]}],
        ['date must be a YYYY-MM-DD date', {errata: [buildErrata({date: '2026-02-30'})]}],
        ['date must be a YYYY-MM-DD date', {errata: [buildErrata({date: '01/02/2026'})]}],
        ['stats.abilities[0].text must not contain a NUL', {cards: [buildStatCard({abilities: [buildAbility({text: '\0'})]})]}],
        ['name must not contain a NUL character or an unpaired surrogate', {cards: [buildTacticCard({name: '\ud83d'})]}],
    ])('reports: %s', (expectedMessage, tables) => {
        expect(listProblems(tables)).toEqual([expect.stringContaining(expectedMessage)]);
    });

    it('reports every invalid row at once', () => {
        expect(listProblems({cards: [buildTacticCard({name: ''})], characters: [buildCharacter({threat: null})]})).toHaveLength(2);
    });
});
