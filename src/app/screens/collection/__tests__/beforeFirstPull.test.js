import {act, screen, within} from '@testing-library/react-native';
import {createRef} from 'react';
import {syncFailed, syncStarted} from 'app/store/syncStatusSlice';
import {buildCollectionTables} from 'test/builders/collection';
import {renderWithProviders} from 'test/renderWithProviders';
import {AffiliationProgressScreen} from '../AffiliationProgressScreen';
import {CollectionScreen} from '../CollectionScreen';

const getCoreSetCheckbox = () => screen.getByRole('checkbox', {name: 'Own Core Set'});

describe.each([
    ['is running', syncStarted, 'Downloading your collection…'],
    ['has failed', syncFailed, 'Couldn’t load your collection.'],
])('while the first pull %s, the Collection', (_description, createSyncAction, expectedBannerText) => {
    async function renderScreen(element = <CollectionScreen listRef={createRef()} />) {
        const {store, user} = await renderWithProviders(element, {tables: buildCollectionTables(), account: {isFirstPullDone: false}});
        await act(async () => store.dispatch(createSyncAction()));
        return {user};
    }

    it('says so in a banner', async () => {
        await renderScreen();

        expect(screen.getByText(expectedBannerText)).toBeOnTheScreen();
    });

    it('shows a box set as neither checked nor unchecked', async () => {
        await renderScreen();

        expect(getCoreSetCheckbox()).toBePartiallyChecked();
    });

    it('shows a quantity as unknown', async () => {
        const {user} = await renderScreen();

        await user.press(screen.getByRole('tab', {name: 'Miniatures'}));

        expect(within(screen.getByLabelText('quantity of Kestrel')).getByText('?')).toBeOnTheScreen();
    });

    it('lets the player check a box set', async () => {
        const {user} = await renderScreen();

        await user.press(getCoreSetCheckbox());

        expect(getCoreSetCheckbox()).toBeChecked();
    });

    it('does not count the owned items of an unchecked box set', async () => {
        const {user} = await renderScreen();

        await user.press(getCoreSetCheckbox());

        expect(screen.queryByText(/items owned/)).not.toBeOnTheScreen();
    });

    it('gives no owned count in the summary', async () => {
        await renderScreen();

        expect(screen.getByLabelText('Box sets: not downloaded yet')).toBeOnTheScreen();
    });

    it.each(['Owned', 'Missing'])('omits the count of the filter "%s"', async (filterName) => {
        await renderScreen();

        expect(screen.getByRole('radio', {name: filterName})).toBeOnTheScreen();
    });

    it('does not report that nothing is owned', async () => {
        const {user} = await renderScreen();

        await user.press(screen.getByRole('radio', {name: /^Owned/}));

        expect(screen.queryByText('Nothing owned yet')).not.toBeOnTheScreen();
    });

    it('lists nothing as missing', async () => {
        const {user} = await renderScreen();

        await user.press(screen.getByRole('radio', {name: /^Missing/}));

        expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
    });

    it('reports a search without matches', async () => {
        const {user} = await renderScreen();

        await user.type(screen.getByRole('searchbox'), 'zzzz');

        expect(screen.getByText('No matches for “zzzz”')).toBeOnTheScreen();
    });

    it('shows no progress by affiliation', async () => {
        await renderScreen(<AffiliationProgressScreen />);

        expect(screen.queryAllByText('0%')).toHaveLength(0);
    });
});
