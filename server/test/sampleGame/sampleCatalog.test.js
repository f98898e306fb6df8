import {describe, expect, it} from 'vitest';
import {loadSampleCatalog} from '../../dev/sampleGame/loadSampleCatalog.js';
import {SYMBOL_NAMES} from '../../domain/symbols.js';
import {findCatalogProblems} from '../../src/catalog/check/findCatalogProblems.js';
import {parseCatalogFile} from '../../src/catalog/file/parseCatalogFile.js';

const catalog = loadSampleCatalog();

function findRow(table, rowId) {
    return catalog[table].find(({id}) => id === rowId);
}

function listIds(rows) {
    return rows.map(({id}) => id);
}

function listCardTexts({text, stats: {setup, scoring, abilities = []}}) {
    return [text, setup, scoring, ...abilities.map((ability) => ability.text)];
}

function hasLeadershipAbility(card, affiliation) {
    return card.kind === 'stat' && card.stats.abilities.some(({type, text}) => type === 'leadership' && text.includes(affiliation.name));
}

describe('sample catalog', () => {
    it('passes import validation', () => {
        expect(() => parseCatalogFile(loadSampleCatalog())).not.toThrow();
    });

    it('has no dangling id, malformed stats, unknown symbol or broken link', () => {
        expect(findCatalogProblems(parseCatalogFile(loadSampleCatalog()))).toEqual([]);
    });

    it('links every glossary term to a rules heading', () => {
        const unlinkedTerms = catalog.glossaryTerms.filter(({rulesLink}) => !rulesLink?.includes('#'));

        expect(listIds(unlinkedTerms)).toEqual([]);
    });

    it('gives an export code to every card that a roster can hold', () => {
        const rosterCards = catalog.cards.filter(({kind, threat}) => kind !== 'stat' || threat !== null);

        expect(listIds(rosterCards.filter(({exportCode}) => exportCode === null))).toEqual([]);
    });

    it('includes every card and miniature in a box set', () => {
        const boxedIds = new Set(catalog.boxSets.flatMap(({cardIds, miniatureIds}) => [...cardIds, ...miniatureIds]));

        expect(listIds([...catalog.cards, ...catalog.miniatures]).filter((id) => !boxedIds.has(id))).toEqual([]);
    });

    it.each(catalog.affiliations)('lists as leaders of $name exactly the characters with its leadership ability', (affiliation) => {
        const expectedLeaderIds = catalog.cards.filter((card) => hasLeadershipAbility(card, affiliation)).map(({characterId}) => characterId);

        expect(new Set(affiliation.leaderIds)).toEqual(new Set(expectedLeaderIds));
    });

    it('quotes the current card text in errata that have previousText', () => {
        const outdatedErrata = catalog.errata.filter(({cardId, text, previousText}) => previousText && !listCardTexts(findRow('cards', cardId)).includes(text));

        expect(listIds(outdatedErrata)).toEqual([]);
    });

    it('links exactly the banned and restricted cards from the event chapter', () => {
        const {bannedCardIds, restrictedCardIds} = findRow('rosterFormats', 'event');

        const linkedCardIds = findRow('rulesDocs', 'event-play').bodyMarkdown.match(/(?<=\(card:)[^)]+/g);

        expect(new Set(linkedCardIds)).toEqual(new Set([...bannedCardIds, ...restrictedCardIds]));
    });

    it('shows every symbol on the symbols cheatsheet', () => {
        const {bodyMarkdown} = findRow('rulesDocs', 'cheatsheet-symbols');

        expect(SYMBOL_NAMES.filter((name) => !bodyMarkdown.includes(`{${name}}`))).toEqual([]);
    });
});

describe('loadSampleCatalog', () => {
    it('fills the omitted fields of an injured side from the healthy side', () => {
        const [healthySide, injuredSide] = findRow('cards', 'stat-stormcaller').stats.sides;

        expect(injuredSide).toEqual({...healthySide, side: 'injured', stamina: 5, energyDefense: 5});
    });

    it('builds a one-sided card when injured is absent', () => {
        expect(findRow('cards', 'stat-temp-9').stats.sides).toHaveLength(1);
    });

    it('lists the main card of a character before its other form', () => {
        expect(findRow('characters', 'linden').cardIds).toEqual(['stat-linden', 'stat-linden-full-grown']);
    });

    it('expands a character in a box set into the miniatures of all its forms', () => {
        expect(findRow('boxSets', 'box-hc-12').miniatureIds).toEqual(['miniature-linden', 'miniature-linden-full-grown']);
    });

    it('adds the alter ego to the name of a miniature when two characters share a name', () => {
        expect(findRow('miniatures', 'miniature-porchlight-jun-pike').name).toBe('Porchlight (Jun Pike)');
    });
});
