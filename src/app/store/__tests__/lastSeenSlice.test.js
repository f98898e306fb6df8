import {applyCatalogUpdate} from 'core/catalog/snapshot';
import {buildCatalogUpdate, buildTacticCard} from 'test/builders/catalog';
import {createTestStore} from 'test/createTestStore';
import {selectCatalogSnapshot, setCatalogSnapshot} from '../catalogSlice';
import {markCardsSeen, selectIsCardUpdated} from '../lastSeenSlice';

const card = buildTacticCard();
const changedCard = {...card, updatedAt: '2026-06-01T00:00:00.000Z'};

function receiveCard(store, receivedCard) {
    const update = buildCatalogUpdate({version: 2, isReplacement: false, cards: [receivedCard]});
    store.dispatch(setCatalogSnapshot(applyCatalogUpdate(selectCatalogSnapshot(store.getState()), update)));
}

describe('selectIsCardUpdated', () => {
    let store;

    beforeEach(async () => {
        ({store} = await createTestStore({tables: {cards: [card]}}));
    });

    it('is false on a fresh install', () => {
        expect(selectIsCardUpdated(store.getState(), card.id)).toBe(false);
    });

    it('is true for a card that changed after the first sync and was never opened', () => {
        receiveCard(store, changedCard);

        expect(selectIsCardUpdated(store.getState(), card.id)).toBe(true);
    });

    it('is true for a changed card whose id is a property of every object', () => {
        receiveCard(store, {...changedCard, id: 'constructor'});

        expect(selectIsCardUpdated(store.getState(), 'constructor')).toBe(true);
    });

    it('is false once the changed card is opened', () => {
        receiveCard(store, changedCard);

        store.dispatch(markCardsSeen([changedCard]));

        expect(selectIsCardUpdated(store.getState(), card.id)).toBe(false);
    });

    it('is true for a card that changed after it was opened', () => {
        store.dispatch(markCardsSeen([card]));

        receiveCard(store, changedCard);

        expect(selectIsCardUpdated(store.getState(), card.id)).toBe(true);
    });
});
