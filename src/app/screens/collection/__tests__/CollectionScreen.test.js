import {act, screen, within} from '@testing-library/react-native';
import {Profiler} from 'react';
import {PUSH_DELAY_MS, startUserDataSync} from 'app/sync/startUserDataSync';
import {buildCatalog} from 'test/builders/catalog';
import {buildCollectionTables, buildOwnedItem} from 'test/builders/collection';
import {flushStore} from 'test/createTestStore';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {createFakeSyncApi} from 'test/fakes/createFakeSyncApi';
import {renderWithProviders} from 'test/renderWithProviders';
import {getRequests} from 'test/syncHelpers';
import {AffiliationProgressScreen} from '../AffiliationProgressScreen';
import {BoxSetRow} from '../BoxSetRow';
import {CollectionScreen} from '../CollectionScreen';

const tables = buildCollectionTables();
const CORE_SET = buildOwnedItem('box', 'box-core-set');

const getIncreaseButton = (name) => screen.getByRole('button', {name: `Increase quantity of ${name}`});

function renderScreen(ownedItems = []) {
    return renderWithProviders(<CollectionScreen />, {tables, account: {ownedItems}, services: createFakeServices({api: createFakeSyncApi()})});
}

describe('CollectionScreen', () => {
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

        expect(screen.getByText('From Core Set and Skywatch Pack')).toBeOnTheScreen();
        expect(within(screen.getByLabelText('quantity of Air Cover')).getByText('2')).toBeOnTheScreen();
    });

    it('says where a missing miniature is sold', async () => {
        const {user} = await renderScreen();

        await user.press(screen.getByRole('tab', {name: 'Miniatures'}));

        expect(screen.getByText('Sold in Fang Pack')).toBeOnTheScreen();
    });

    it.each([
        ['Owned 1', ['Own Core Set']],
        ['Missing 2', ['Own Skywatch Pack', 'Own Fang Pack']],
    ])('lists the box sets of the filter "%s"', async (filterName, expectedLabels) => {
        const {user} = await renderScreen([CORE_SET]);

        await user.press(screen.getByRole('radio', {name: filterName}));

        expect(screen.getAllByRole('checkbox').map(({props}) => props.accessibilityLabel)).toEqual(expectedLabels);
    });

    it('keeps a row under the finger after it stops being missing', async () => {
        const {user} = await renderScreen();
        await user.press(screen.getByRole('tab', {name: 'Miniatures'}));
        await user.press(screen.getByRole('radio', {name: 'Missing 3'}));

        await user.press(getIncreaseButton('Kestrel'));

        expect(screen.getByRole('radio', {name: 'Missing 2'})).toBeChecked();
        expect(getIncreaseButton('Kestrel')).toBeOnTheScreen();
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

    it('invites a guest to sign in', async () => {
        await renderWithProviders(<CollectionScreen />, {tables});

        expect(screen.getByText('Sign in to track what you own.')).toBeOnTheScreen();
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

describe('BoxSetRow', () => {
    it('re-renders only when its own box set or contents change', async () => {
        const recordRender = jest.fn();
        const rows = buildCatalog(tables).entriesByType.boxSet.map((entry) => (
            <Profiler key={entry.key} id={entry.name} onRender={recordRender}>
                <BoxSetRow entry={entry} queryText="" />
            </Profiler>
        ));
        const {user} = await renderWithProviders(<>{rows}</>, {tables, account: {}});
        recordRender.mockClear();

        await user.press(screen.getByRole('checkbox', {name: 'Own Core Set'}));

        expect(new Set(recordRender.mock.calls.map(([id]) => id))).toEqual(new Set(['Core Set', 'Skywatch Pack']));
    });
});

describe('AffiliationProgressScreen', () => {
    const account = {ownedItems: [CORE_SET, buildOwnedItem('box', 'box-fang-pack')]};

    it('shows the characters and tactics owned of each affiliation', async () => {
        await renderWithProviders(<AffiliationProgressScreen />, {tables, account});

        expect(screen.getByRole('button', {name: /Skywatch/})).toHaveTextContent(/66%1 of 2 characters\W+1 of 1 tactic/);
    });

    it('marks a complete affiliation', async () => {
        await renderWithProviders(<AffiliationProgressScreen />, {tables, account});

        expect(screen.getByRole('button', {name: /Wildkin/})).toHaveTextContent(/Complete/);
    });
});
