import {act, screen} from '@testing-library/react-native';
import {deleteRecord} from 'app/sync/recordThunks';
import {CUSTOM_CARD} from 'core/sync/recordTypes';
import {buildAbility} from 'test/builders/catalog';
import {buildCustomCard} from 'test/builders/customCard';
import {renderWithProviders} from 'test/renderWithProviders';
import {CustomCardDetailScreen} from '../CustomCardDetailScreen';

const customCard = buildCustomCard({abilities: [buildAbility({name: 'Salvage'})]});

function renderScreen(ownCards) {
    return renderWithProviders(<CustomCardDetailScreen customCard={customCard} />, {account: {customCards: ownCards}});
}

describe('CustomCardDetailScreen', () => {
    it('shows the card of another player without actions', async () => {
        await renderScreen([]);

        expect(screen.getByText('Salvage')).toBeOnTheScreen();
        expect(screen.getByText('Custom')).toBeOnTheScreen();
        expect(screen.queryByRole('button', {name: 'Edit'})).not.toBeOnTheScreen();
    });

    it('shows the stored version of an own card', async () => {
        await renderScreen([buildCustomCard({healthyStamina: 12})]);

        expect(screen.getByLabelText('Stamina 12')).toBeOnTheScreen();
    });

    it('reports a card that is deleted while it is open', async () => {
        const {store} = await renderScreen([customCard]);

        await act(() => store.dispatch(deleteRecord({recordType: CUSTOM_CARD, id: customCard.id})));

        expect(screen.getByText('Custom card deleted')).toBeOnTheScreen();
    });
});
