import {act, screen} from '@testing-library/react-native';
import times from 'lodash/times';
import * as listRowModule from 'app/components/ListRow';
import {setCustomCardDraft} from 'app/store/customCardDraftsSlice';
import {signedIn, signedOut} from 'app/store/sessionSlice';
import {saveRecord} from 'app/sync/recordThunks';
import {CUSTOM_CARD} from 'core/sync/recordTypes';
import {buildCustomCard} from 'test/builders/customCard';
import {buildUser} from 'test/builders/userData';
import {renderWithProviders} from 'test/renderWithProviders';
import {CustomCardsScreen} from '../CustomCardsScreen';

async function renderScreen(customCards) {
    const callbacks = {onCreateCard: jest.fn(), onOpenEntry: jest.fn(), onEditCard: jest.fn()};
    const {store, user} = await renderWithProviders(<CustomCardsScreen {...callbacks} />, {account: {customCards}});
    return {user, dispatch: (action) => act(async () => store.dispatch(action)), ...callbacks};
}

describe('CustomCardsScreen', () => {
    it('starts a card from the empty state', async () => {
        const {user, onCreateCard} = await renderScreen([]);

        await user.press(screen.getByRole('button', {name: 'Make a card'}));

        expect(onCreateCard).toHaveBeenCalled();
    });

    it("offers Retry while an account's cards have not been downloaded", async () => {
        const {store} = await renderWithProviders(<CustomCardsScreen />);

        await act(async () => store.dispatch(signedIn({user: buildUser(), sessionId: 'session-1'})));

        expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    });

    it('opens the detail screen of a saved card', async () => {
        const {user, onOpenEntry} = await renderScreen([buildCustomCard()]);

        await user.press(screen.getByText('Tin Jackal'));

        expect(onOpenEntry).toHaveBeenCalledWith(expect.objectContaining({id: 'custom-tin-jackal', isCustom: true}));
    });

    it('renders only the row of a new card while its draft is edited', async () => {
        const rowSpy = jest.spyOn(listRowModule, 'ListRow');
        const {dispatch} = await renderScreen([buildCustomCard({name: 'Paper Moth'})]);
        await dispatch(setCustomCardDraft({...buildCustomCard(), baseRecord: null}));
        rowSpy.mockClear();

        await dispatch(setCustomCardDraft({...buildCustomCard({threat: 9}), baseRecord: null}));

        expect(rowSpy).toHaveBeenCalledTimes(1);
    });

    it('opens a card with unsaved changes in the editor', async () => {
        const {user, dispatch, onEditCard} = await renderScreen([buildCustomCard()]);
        await dispatch(setCustomCardDraft({...buildCustomCard({threat: 9}), baseRecord: buildCustomCard()}));

        await user.press(screen.getByText('Tin Jackal'));

        expect(onEditCard).toHaveBeenCalledWith('custom-tin-jackal');
    });

    it('lists a draft without a name', async () => {
        const {dispatch} = await renderScreen([]);

        await dispatch(setCustomCardDraft({...buildCustomCard({name: ''}), baseRecord: null}));

        expect(screen.getByRole('button', {name: /Unnamed card/})).toHaveTextContent(/Draft · not saved yet/);
    });

    it('shows no draft of the previous account after sign-out', async () => {
        const {dispatch} = await renderScreen([]);
        await dispatch(setCustomCardDraft({...buildCustomCard(), baseRecord: null}));

        await dispatch(signedOut());

        expect(screen.getByText('No custom cards yet')).toBeOnTheScreen();
    });

    it('marks a card that has not synced', async () => {
        const {dispatch} = await renderScreen([]);

        await dispatch(saveRecord({recordType: CUSTOM_CARD, ...buildCustomCard()}));

        expect(screen.getByText('Saved on this phone · will sync')).toBeOnTheScreen();
    });

    it('searches a long list', async () => {
        const {user} = await renderScreen([buildCustomCard(), ...times(7, (index) => buildCustomCard({name: `Drone ${index}`}))]);

        await user.type(screen.getByRole('searchbox'), 'jackal');

        expect(screen.getByText('Tin Jackal')).toBeOnTheScreen();
        expect(screen.queryByText(/Drone/)).not.toBeOnTheScreen();
    });
});
