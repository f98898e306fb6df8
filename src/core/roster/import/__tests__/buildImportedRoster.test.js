import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import {buildCatalog, buildRosterFormat, buildTacticCard} from 'test/builders/catalog';
import {buildCharacterRefs, buildRosterTables} from 'test/builders/roster';
import {buildImportedRoster} from '../buildImportedRoster';
import {readRosterText} from '../readRosterText';

function importText(text, {chosenKeys = {}, tables} = {}) {
    const catalog = buildCatalog(buildRosterTables(tables));
    const choices = mapValues(chosenKeys, (key) => catalog.entriesByKey.get(key) ?? null);
    return buildImportedRoster(readRosterText(text, catalog, []), choices, catalog);
}

function buildCrisisCodes(countPerSection) {
    return range(1, countPerSection + 1)
        .map((number) => `0010030${number},0010040${number}`)
        .join(',');
}

describe('buildImportedRoster', () => {
    it('drops a repeated card and reports it', () => {
        expect(importText('00100101,00100101')).toMatchObject({
            content: {characterRefs: buildCharacterRefs(['stormcaller'])},
            skippedItems: [{sourceText: 'Stormcaller', skipReason: 'repeated'}],
        });
    });

    it('imports nothing for an unanswered question', () => {
        expect(importText('Vigil')).toMatchObject({content: {characterRefs: []}, unansweredCount: 1});
    });

    it('imports the chosen candidate at its position', () => {
        const {content} = importText('Vigil\nStormcaller', {chosenKeys: {0: 'character:vigil-heir'}});

        expect(content.characterRefs).toEqual(buildCharacterRefs(['vigil-heir', 'stormcaller']));
    });

    it('imports the card that the player chose for an unknown name', () => {
        expect(importText('Stormcaller\nGrandpa', {chosenKeys: {1: 'character:old-fang'}})).toMatchObject({
            content: {characterRefs: buildCharacterRefs(['stormcaller', 'old-fang'])},
            skippedItems: [],
        });
    });

    it('omits a close match that the player rejected', () => {
        expect(importText('Stormcaler', {chosenKeys: {0: null}})).toMatchObject({content: {characterRefs: []}, unansweredCount: 0});
    });

    it("keeps characters beyond the format's limit", () => {
        const codes = range(100101, 100112).map((code) => `00${code}`);

        expect(importText(codes.join(',')).content.characterRefs).toHaveLength(11);
    });

    it('reports the cards beyond the length that the server accepts', () => {
        const cards = range(101).map((index) => buildTacticCard({name: `Tactic ${index}`, exportCode: String(10000000 + index)}));

        expect(importText(cards.map(({exportCode}) => exportCode).join(','), {tables: {cards}}).skippedItems).toEqual([
            {sourceText: 'Tactic 100', skipReason: 'list_full'},
        ]);
    });
});

describe('buildImportedRoster settings', () => {
    it.each([
        [0, null],
        [3, null],
        [4, 'event'],
        [5, 'event'],
    ])('gives %i crises a section the formatId %s', (crisisCount, expectedFormatId) => {
        expect(importText(`00100101,${buildCrisisCodes(crisisCount)}`).content.formatId).toBe(expectedFormatId);
    });

    it('keeps the format that the counts fit when it bans a card', () => {
        const tables = {rosterFormats: [buildRosterFormat({bannedCardIds: ['stat-stormcaller']})]};

        expect(importText(`00100101,${buildCrisisCodes(5)}`, {tables}).content.formatId).toBe('event');
    });

    it.each([
        ['that a tactic requires', 'Stormcaller\nCall the Hunt', 'wildkin'],
        ['of most characters', 'Stormcaller\nKestrel 3\nOld Fang', 'skywatch'],
        ['null without a majority', 'Old Fang\nElan\nRook', null],
    ])('infers the affiliation %s', (_description, text, expectedAffiliationId) => {
        expect(importText(text).content.affiliationId).toBe(expectedAffiliationId);
    });
});
