import {buildAffiliation, buildCatalog, buildCharacter, buildStatCard, buildTacticCard} from 'test/builders/catalog';
import {findCard, getCardEntry, getCardForms} from '../cardEntries';

const mainCard = buildStatCard();
const secondForm = buildStatCard({id: 'stat-thunderhead', name: 'Thunderhead', characterId: 'stormcaller', threat: null, imagePath: 'thunderhead.jpg'});
const character = buildCharacter({cardIds: [mainCard.id, secondForm.id], affiliationIds: ['skywatch']});
const affiliations = [buildAffiliation()];
const catalog = buildCatalog({affiliations, characters: [character], cards: [secondForm, mainCard]});

describe('getCardEntry', () => {
    it('gives a second form its own name and image and the threat of its character', () => {
        expect(getCardEntry(catalog, secondForm)).toMatchObject({
            id: 'stormcaller',
            cardId: 'stat-thunderhead',
            name: 'Thunderhead',
            imagePath: 'thunderhead.jpg',
            threat: 4,
        });
    });

    it('keeps the affiliations of a retired character', () => {
        const laterCatalog = buildCatalog({affiliations, deletedRows: [{table: 'characters', id: character.id, row: character}]});

        expect(getCardEntry(laterCatalog, mainCard).affiliationIds).toEqual(['skywatch']);
    });

    it('returns an entry for a stat card whose character does not exist', () => {
        expect(getCardEntry(buildCatalog(), mainCard)).toMatchObject({type: 'character', name: 'Stormcaller', affiliationIds: []});
    });
});

describe('findCard', () => {
    it('finds a retired card', () => {
        const card = buildTacticCard();

        expect(findCard(buildCatalog({deletedRows: [{table: 'cards', id: card.id, row: card}]}), card.id)).toEqual(card);
    });
});

describe('getCardForms', () => {
    it('lists the main card first', () => {
        expect(getCardForms(catalog, secondForm)).toEqual([mainCard, secondForm]);
    });
});
