import {act, screen} from '@testing-library/react-native';
import {syncStarted} from 'app/store/syncStatusSlice';
import {saveRecord} from 'app/sync/recordThunks';
import {OWNED_ITEM} from 'core/sync/recordTypes';
import {buildOwnedItem} from 'test/builders/collection';
import {buildServerRecord} from 'test/builders/userData';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {createFakeSyncApi} from 'test/fakes/createFakeSyncApi';
import {expectRows, renderCatalogScreen} from 'test/renderCatalogScreen';

const CORE_SET = buildOwnedItem('box', 'box-core-set');

async function renderOwnedOnlyCatalog() {
    const api = createFakeSyncApi({'GET /owned': () => ({records: [buildServerRecord(CORE_SET)], cursor: 1, hasMore: false})});
    const context = await renderCatalogScreen({account: {isFirstPullDone: false}, services: createFakeServices({api})});
    await context.pressControl('button', 'Owned only');
    return context;
}

describe('"Owned only" before the first pull', () => {
    it('shows a skeleton during the pull', async () => {
        const {store} = await renderOwnedOnlyCatalog();

        await act(async () => store.dispatch(syncStarted()));

        expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    });

    it('lists the owned entries after Retry', async () => {
        const {pressControl} = await renderOwnedOnlyCatalog();

        await pressControl('button', 'Retry');

        await screen.findByTestId('catalog-entry');
        expectRows('catalog-entry', ['Stormcaller']);
    });

    it('can be turned off from the failed state', async () => {
        const {pressControl} = await renderOwnedOnlyCatalog();

        await pressControl('button', 'Turn off “Owned only”');

        expect(screen.getAllByTestId('catalog-entry')).toHaveLength(4);
    });

    it('names the failed download as the cause of an empty search', async () => {
        const {typeQuery} = await renderOwnedOnlyCatalog();

        await typeQuery('kestrel');

        expect(screen.getByText('Couldn’t load your collection')).toBeOnTheScreen();
    });

    it("labels a list of this phone's marks as partial", async () => {
        const {store} = await renderOwnedOnlyCatalog();

        await act(() => store.dispatch(saveRecord({recordType: OWNED_ITEM, ...CORE_SET})));

        expectRows('catalog-entry', ['Stormcaller']);
        expect(screen.getByText('Owned only (partial)')).toBeOnTheScreen();
    });
});
