import {buildAffiliation, buildBoxSet, buildCatalog, buildCharacter, buildMiniature, buildStatCard, buildTacticCard} from 'test/builders/catalog';
import {getEntry} from '../entries';

const tables = {
    affiliations: [buildAffiliation({leaderIds: ['stormcaller'], color: '#2563d9'})],
    characters: [buildCharacter({affiliationIds: ['removed', 'skywatch'], cardIds: ['stat-stormcaller', 'removed', 'stat-second-form']})],
    cards: [buildStatCard({imagePath: 'stormcaller.jpg'}), buildStatCard({id: 'stat-second-form'})],
    miniatures: [buildMiniature()],
    boxSets: [buildBoxSet({miniatureIds: ['miniature-stormcaller']})],
};

describe('indexCatalog', () => {
    const catalog = buildCatalog(tables);
    const character = getEntry(catalog, 'character', 'stormcaller');

    it('opens a character at its first card', () => {
        expect(character.cardId).toBe('stat-stormcaller');
    });

    it('skips dangling ids', () => {
        expect(character).toMatchObject({affiliationIds: ['skywatch'], cards: tables.cards});
    });

    it('lists the affiliations that a character leads', () => {
        expect(character.ledAffiliationIds).toEqual(['skywatch']);
    });

    it("finds a character's entry from any of its forms", () => {
        expect(catalog.entriesByCardId.get('stat-second-form')).toBe(character);
    });

    it('gives a miniature the art of its character', () => {
        expect(getEntry(catalog, 'miniature', 'miniature-stormcaller')).toMatchObject({imagePath: 'stormcaller.jpg', color: '#2563d9'});
    });

    it('gives a box set the affiliations of its miniatures', () => {
        expect(getEntry(catalog, 'boxSet', 'box-core-set').affiliationIds).toEqual(['skywatch']);
    });

    it('finds a retired card by its id', () => {
        const card = buildTacticCard();

        expect(buildCatalog({deletedRows: [{table: 'cards', id: card.id, row: card}]}).retiredCardsById.get(card.id)).toBe(card);
    });
});
