import {act, screen, within} from '@testing-library/react-native';
import {createRef} from 'react';
import {BackHandler, Platform} from 'react-native';
import {sessionExpired, signedIn} from 'app/store/sessionSlice';
import {selectSessionEndReason, setSessionEndReason} from 'app/store/signInPromptSlice';
import {PUSH_DELAY_MS, startUserDataSync} from 'app/sync/startUserDataSync';
import {buildCollectionTables, buildOwnedItem} from 'test/builders/collection';
import {buildUser} from 'test/builders/userData';
import {flushStore} from 'test/createTestStore';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {createFakeSyncApi} from 'test/fakes/createFakeSyncApi';
import {renderWithProviders} from 'test/renderWithProviders';
import {signInTestUser} from 'test/signInTestUser';
import {getRequests} from 'test/syncHelpers';
import {CollectionScreen} from '../CollectionScreen';

const tables = buildCollectionTables();
const CORE_SET = buildOwnedItem('box', 'box-core-set');

const getIncreaseButton = (name) => screen.getByRole('button', {name: `Increase quantity of ${name}`});

function renderScreen(ownedItems = []) {
    return renderWithProviders(<CollectionScreen listRef={createRef()} isFocused />, {
        tables,
        account: {ownedItems},
        services: createFakeServices({api: createFakeSyncApi()}),
    });
}

describe('CollectionScreen', () => {
    afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

    it('counts the contents of a checked box set in the summary', async () => {
        const {user} = await renderScreen();

        await user.press(screen.getByRole('checkbox', {name: 'Own Core Set'}));

        expect(screen.getByLabelText('Box sets: 1 of 3 owned')).toBeOnTheScreen();
        expect(screen.getByLabelText('Miniatures: 1 of 3 owned')).toBeOnTheScreen();
        expect(screen.getByLabelText('Cards: 3 of 6 owned')).toBeOnTheScreen();
    });

    it('shows how much of an unchecked box set is owned', async () => {
        await renderScreen([CORE_SET]);

        expect(screen.getByText('HC-2 · 1 of 3 items owned')).toBeOnTheScreen();
    });

    it('names every box set that a card comes from', async () => {
        const {user} = await renderScreen([CORE_SET, buildOwnedItem('box', 'box-skywatch-pack')]);

        await user.press(screen.getByRole('tab', {name: 'Cards'}));

        expect(screen.getByText('From Core Set · Skywatch Pack')).toBeOnTheScreen();
        expect(within(screen.getByLabelText('quantity of Air Cover')).getByText('2')).toBeOnTheScreen();
    });

    it('says where a missing miniature is sold', async () => {
        const {user} = await renderScreen();

        await user.press(screen.getByRole('tab', {name: 'Miniatures'}));

        expect(screen.getByText('Sold in Fang Pack')).toBeOnTheScreen();
    });

    it.each([
        ['Owned 1', ['Own Core Set']],
        ['Missing 2', ['Own Fang Pack', 'Own Skywatch Pack']],
    ])('lists the box sets of the filter "%s"', async (filterName, expectedLabels) => {
        const {user} = await renderScreen([CORE_SET]);

        await user.press(screen.getByRole('radio', {name: filterName}));

        expect(screen.getAllByRole('checkbox').map(({props}) => props.accessibilityLabel)).toEqual(expectedLabels);
    });

    it('keeps listing a row that stops matching the filter', async () => {
        const {user} = await renderScreen();
        await user.press(screen.getByRole('tab', {name: 'Miniatures'}));
        await user.press(screen.getByRole('radio', {name: 'Missing 3'}));

        await user.press(getIncreaseButton('Kestrel'));

        expect(screen.getByRole('radio', {name: 'Missing 2'})).toBeChecked();
        expect(getIncreaseButton('Kestrel')).toBeOnTheScreen();
    });

    it('applies the filter to the collection that arrives after sign-in', async () => {
        const {store, user} = await renderWithProviders(<CollectionScreen />, {tables});
        await user.press(screen.getByRole('radio', {name: 'Missing 3'}));
        await act(async () => store.dispatch(signedIn({user: buildUser(), sessionId: 'session-1'})));

        await act(() => store.dispatch(signInTestUser({ownedItems: [CORE_SET]})));

        expect(screen.queryByRole('checkbox', {name: 'Own Core Set'})).not.toBeOnTheScreen();
    });

    it('prompts for sign-in on Retry when the session expired before the first pull', async () => {
        const {store, user} = await renderWithProviders(<CollectionScreen />, {tables, account: {isFirstPullDone: false}});
        await act(async () => {
            store.dispatch(sessionExpired());
            store.dispatch(setSessionEndReason(null));
        });

        await user.press(screen.getByRole('button', {name: 'Retry'}));

        expect(selectSessionEndReason(store.getState())).toBe('expired');
    });

    it('finds a box set by its SKU', async () => {
        const {user} = await renderScreen();

        await user.type(screen.getByRole('searchbox'), 'hc-10');

        expect(screen.getByRole('checkbox')).toHaveAccessibleName('Own Fang Pack');
    });

    it('offers to show a search result that the filter hides', async () => {
        const {user} = await renderScreen([CORE_SET]);
        await user.press(screen.getByRole('radio', {name: 'Owned 1'}));
        await user.type(screen.getByRole('searchbox'), 'fang');

        await user.press(screen.getByRole('button', {name: 'Show all'}));

        expect(screen.getByRole('checkbox')).toHaveAccessibleName('Own Fang Pack');
    });

    it('ends a search on the Android back button', async () => {
        const {user} = await renderScreen();
        jest.replaceProperty(Platform, 'OS', 'android');
        const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
        await user.type(screen.getByRole('searchbox'), 'fang');
        const [, pressBack] = addEventListener.mock.lastCall;

        await act(async () => pressBack());

        expect(screen.getByLabelText('Box sets: 0 of 3 owned')).toBeOnTheScreen();
    });

    it('invites a guest to sign in', async () => {
        await renderWithProviders(<CollectionScreen />, {tables});

        expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
    });

    it('sends fast taps on a stepper as one request', async () => {
        const {store, services, user} = await renderScreen();
        await act(async () => store.dispatch(startUserDataSync()));
        await user.press(screen.getByRole('tab', {name: 'Miniatures'}));

        for (let tapIndex = 0; tapIndex < 5; tapIndex++) {
            await user.press(getIncreaseButton('Kestrel'));
        }
        await act(() => jest.advanceTimersByTimeAsync(2 * PUSH_DELAY_MS));

        expect(getRequests(services.api, 'PUT /owned').map(({body}) => body.content.quantity)).toEqual([5]);
    });

    it('stores a checked box set without rewriting the catalog', async () => {
        const {store, services, user} = await renderScreen();
        await act(() => flushStore(store));
        const setItem = jest.spyOn(services.storage, 'setItem');

        await user.press(screen.getByRole('checkbox', {name: 'Own Core Set'}));

        expect(setItem.mock.calls.map(([key]) => key)).toEqual(['ownedItemRecords']);
    });
});
