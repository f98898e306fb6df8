import {screen} from '@testing-library/react-native';
import {buildErrata, buildTacticCard} from 'test/builders/catalog';
import {EDITED_AT, publishCatalogUpdate} from 'test/publishCatalogUpdate';
import {renderWithProviders} from 'test/renderWithProviders';
import {WhatChangedScreen} from '../WhatChangedScreen';

const seenCard = buildTacticCard({name: 'Air Cover'});
const updatedCard = buildTacticCard({name: 'Blackout'});

async function renderWithUnseenErrata() {
    const onOpenCard = jest.fn();
    const tables = {cards: [seenCard, updatedCard], errata: [buildErrata({cardId: seenCard.id, date: '2026-05-05'})]};
    const {store, user} = await renderWithProviders(<WhatChangedScreen onOpenCard={onOpenCard} />, {tables});
    await publishCatalogUpdate(store, {
        cards: [{...updatedCard, updatedAt: EDITED_AT}],
        errata: [buildErrata({cardId: updatedCard.id, date: '2026-02-02', updatedAt: EDITED_AT})],
    });

    return {user, onOpenCard};
}

describe('WhatChangedScreen', () => {
    it('opens a card with the listed cards, unseen first', async () => {
        const {user, onOpenCard} = await renderWithUnseenErrata();

        await user.press(screen.getByText('Air Cover'));

        expect(onOpenCard).toHaveBeenCalledWith(seenCard.id, [updatedCard.id, seenCard.id]);
    });

    it('moves unseen errata under its date after "Mark all as seen"', async () => {
        const {user} = await renderWithUnseenErrata();

        await user.press(screen.getByText('Mark all as seen'));

        expect(screen.getByRole('heading', {name: '2 Feb 2026'})).toBeOnTheScreen();
    });

    it('says how many changes "Owned only" hides', async () => {
        const {user} = await renderWithUnseenErrata();

        await user.press(screen.getByRole('checkbox', {name: 'Owned only'}));

        expect(screen.getByText(/^2 matches without/)).toBeOnTheScreen();
    });

    it('has an empty state for a catalog without errata', async () => {
        await renderWithProviders(<WhatChangedScreen />, {tables: {cards: [seenCard]}});

        expect(screen.getByText('No errata yet')).toBeOnTheScreen();
    });
});
