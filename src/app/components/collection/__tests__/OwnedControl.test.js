import {act, screen} from '@testing-library/react-native';
import {selectRecord} from 'app/store/recordSelectors';
import {closeSignInPrompt, selectSignInPrompt} from 'app/store/signInPromptSlice';
import {signOut} from 'app/sync/signOut';
import {PUSH_DELAY_MS, startUserDataSync} from 'app/sync/startUserDataSync';
import {pushUserData} from 'app/sync/syncThunks';
import {OWNED_ITEM} from 'core/sync/recordTypes';
import {buildCatalog} from 'test/builders/catalog';
import {buildCollectionTables, buildOwnedItem} from 'test/builders/collection';
import {buildServerRecord} from 'test/builders/userData';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {createFakeSyncApi} from 'test/fakes/createFakeSyncApi';
import {renderWithProviders} from 'test/renderWithProviders';
import {signInTestUser} from 'test/signInTestUser';
import {createDeferredHandler, createErrorHandler, getRequests} from 'test/syncHelpers';
import {OwnedControl} from '../OwnedControl';

const tables = buildCollectionTables();
const entry = buildCatalog(tables).entriesByCardId.get('stat-stormcaller');

const getCheckbox = () => screen.getByRole('checkbox', {name: 'Owned'});
const getMarkedQuantity = (store) => selectRecord(store.getState(), OWNED_ITEM, 'card:stat-stormcaller')?.content.quantity;

function renderControl(ownedItems) {
    return renderWithProviders(<OwnedControl entry={entry} />, {tables, account: {ownedItems}});
}

function createPullHandler(ownedItems) {
    return () => ({records: ownedItems.map(buildServerRecord), cursor: 1, hasMore: false});
}

/** Checks the box as a guest and then signs in. `handlePull` answers `GET /owned`. */
async function markAsGuest(handlePull = createPullHandler([])) {
    const api = createFakeSyncApi({'GET /owned': handlePull});
    const {store, user} = await renderWithProviders(<OwnedControl entry={entry} />, {tables, services: createFakeServices({api})});
    await act(async () => store.dispatch(startUserDataSync()));
    await user.press(getCheckbox());
    await act(() => store.dispatch(signInTestUser({isFirstPullDone: false})));
    await act(async () => store.dispatch(closeSignInPrompt()));
    return {store, api};
}

describe('OwnedControl', () => {
    it('marks one copy when it is checked', async () => {
        const {store, user} = await renderControl([]);

        await user.press(getCheckbox());

        expect(getMarkedQuantity(store)).toBe(1);
    });

    it('restores every copy with Undo after it is unchecked', async () => {
        const {store, user} = await renderControl([buildOwnedItem('card', 'stat-stormcaller', 3)]);

        await user.press(getCheckbox());
        expect(getCheckbox()).not.toBeChecked();
        await user.press(await screen.findByRole('button', {name: 'Undo'}));

        expect(getMarkedQuantity(store)).toBe(3);
    });

    it('stores only the copies beyond those in box sets', async () => {
        const {store, user} = await renderControl([buildOwnedItem('box', 'box-core-set', 2)]);

        await user.press(screen.getByRole('button', {name: 'Increase quantity of Stormcaller'}));

        expect(getMarkedQuantity(store)).toBe(1);
        expect(screen.getByText('1 extra, 2 from Core Set')).toBeOnTheScreen();
    });

    it.each([
        ['checkbox', 'Owned'],
        ['button', 'Decrease quantity of Stormcaller'],
    ])('names the box set when the %s cannot remove a copy', async (role, name) => {
        const {user} = await renderControl([buildOwnedItem('box', 'box-core-set')]);

        await user.press(screen.getByRole(role, {name}));

        expect(screen.getByText('Stormcaller comes in Core Set. Uncheck that box set to remove it.')).toBeOnTheScreen();
        expect(getCheckbox()).toBeChecked();
    });

    it('stops at 99 copies', async () => {
        await renderControl([buildOwnedItem('box', 'box-core-set'), buildOwnedItem('card', 'stat-stormcaller', 98)]);

        expect(screen.getByRole('button', {name: 'Increase quantity of Stormcaller'})).toBeDisabled();
    });

    it('says that a character is owned through its miniature alone', async () => {
        await renderControl([buildOwnedItem('miniature', 'miniature-stormcaller')]);

        expect(screen.getByText('You own the miniature, but not this card')).toBeOnTheScreen();
    });

    it('says that ownership is unknown before the first pull', async () => {
        await renderWithProviders(<OwnedControl entry={entry} />, {tables, account: {isFirstPullDone: false}});

        expect(getCheckbox()).toBePartiallyChecked();
        expect(screen.getByText('Your collection hasn’t downloaded yet')).toBeOnTheScreen();
    });

    it('completes the mark of a guest after sign-in', async () => {
        const {store} = await markAsGuest();

        await screen.findByText('Added Stormcaller to your collection');
        expect(getMarkedQuantity(store)).toBe(1);
    });

    it('delays the mark of a guest by one download only', async () => {
        const {api} = await markAsGuest();

        await screen.findByText('Added Stormcaller to your collection');
        expect(getRequests(api, 'GET /owned')).toHaveLength(1);
    });

    it('stores the mark of a guest without sending it while the download fails', async () => {
        const {store, api} = await markAsGuest(createErrorHandler('timeout'));
        await screen.findByText('Added Stormcaller to your collection');

        await act(() => store.dispatch(pushUserData()));

        expect(getMarkedQuantity(store)).toBe(1);
        expect(getRequests(api, 'PUT /owned')).toEqual([]);
    });

    it('does not ask for sign-in again after a sign-out during the download', async () => {
        const pull = createDeferredHandler(createPullHandler([]));
        const {store} = await markAsGuest(pull.handleRequest);
        await act(() => store.dispatch(signOut()));

        pull.release();
        await act(() => jest.advanceTimersByTimeAsync(PUSH_DELAY_MS));

        expect(selectSignInPrompt(store.getState()).isOpen).toBe(false);
    });

    it('keeps the quantity of the account that a guest signs in to', async () => {
        const {store} = await markAsGuest(createPullHandler([buildOwnedItem('card', 'stat-stormcaller', 3)]));

        await screen.findByText('Stormcaller is already in your collection');
        expect(getMarkedQuantity(store)).toBe(3);
    });
});
