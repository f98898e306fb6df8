import {screen} from '@testing-library/react-native';
import {ScreenFocusContext} from 'app/providers/ScreenFocusContext';
import {selectIsCardUpdated} from 'app/store/lastSeenSlice';
import {buildCharacter, buildErrata, buildStatCard} from 'test/builders/catalog';
import {EDITED_AT, publishCatalogUpdate} from 'test/publishCatalogUpdate';
import {renderWithProviders} from 'test/renderWithProviders';
import {CardDetailScreen} from '../CardDetailScreen';

const mainCard = buildStatCard();
const secondForm = buildStatCard({id: 'stat-thunderhead', name: 'Thunderhead', characterId: 'stormcaller'});
const tables = {characters: [buildCharacter({cardIds: [mainCard.id, secondForm.id]})], cards: [mainCard, secondForm], errata: [buildErrata()]};

async function renderMainCard({isFocused = true} = {}) {
    const {store} = await renderWithProviders(
        <ScreenFocusContext value={isFocused}>
            <CardDetailScreen cardId={mainCard.id} />
        </ScreenFocusContext>,
        {tables},
    );

    return store;
}

function publishErrata(store, card) {
    return publishCatalogUpdate(store, {
        cards: [{...card, updatedAt: EDITED_AT}],
        errata: [buildErrata({cardId: card.id, date: '2026-06-01', updatedAt: EDITED_AT})],
    });
}

describe('updates on Card Detail', () => {
    it('shows the date of errata', async () => {
        await renderMainCard();

        expect(screen.getByText('3 Mar 2026')).toBeOnTheScreen();
    });

    it('marks nothing on a fresh install', async () => {
        await renderMainCard();

        expect(screen.queryByText(/^(New|Updated)/)).toBeNull();
    });

    it('marks only the errata published since the last visit', async () => {
        await publishErrata(await renderMainCard(), mainCard);

        expect(screen.getAllByText('New')).toHaveLength(1);
    });

    it('keeps the badge during the visit that marks the card as seen', async () => {
        const store = await renderMainCard();

        await publishErrata(store, mainCard);

        expect(selectIsCardUpdated(store.getState(), mainCard.id)).toBe(false);
        expect(screen.getByText('Updated')).toBeOnTheScreen();
    });

    it('does not mark a card as seen while another screen covers it', async () => {
        const store = await renderMainCard({isFocused: false});

        await publishErrata(store, mainCard);

        expect(selectIsCardUpdated(store.getState(), mainCard.id)).toBe(true);
    });

    it('points to an update of another form', async () => {
        await publishErrata(await renderMainCard(), secondForm);

        expect(screen.getByRole('tab', {name: 'Thunderhead · Updated'})).toBeOnTheScreen();
    });
});
