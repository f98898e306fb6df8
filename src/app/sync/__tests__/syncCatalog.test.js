import {selectCatalog} from 'app/store/catalogSlice';
import {selectCatalogSyncStatus} from 'app/store/statusSlice';
import {buildCatalogUpdate, buildTacticCard} from 'test/builders/catalog';
import {createTestStore} from 'test/createTestStore';
import {createFakeApi} from 'test/fakes/createFakeApi';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {syncCatalog} from '../syncCatalog';

const cards = [buildTacticCard({imagePath: 'air-cover.jpg'})];

function createServices(version) {
    const update = buildCatalogUpdate({version, cards});
    return createFakeServices({api: createFakeApi({'GET /catalog': () => update, 'GET /catalog/version': () => update})});
}

const getRequestedPaths = ({api}) => api.request.mock.calls.map(([, path]) => path);

describe('syncCatalog', () => {
    it('downloads the full catalog on a fresh install', async () => {
        const {store} = await createTestStore({services: createServices(1)});

        await store.dispatch(syncCatalog());

        expect(selectCatalog(store.getState()).cards).toEqual(cards);
    });

    it('downloads nothing when the stored version is current', async () => {
        const {store, services} = await createTestStore({tables: {cards}, services: createServices(1)});

        await store.dispatch(syncCatalog());

        expect(getRequestedPaths(services)).toEqual(['/catalog/version']);
    });

    it('requests the changes since the stored version', async () => {
        const {store, services} = await createTestStore({tables: {cards}, services: createServices(2)});

        await store.dispatch(syncCatalog());

        expect(services.api.request).toHaveBeenLastCalledWith('GET', '/catalog', {params: {query: {since: 1, versionToken: 'token-1'}}});
    });

    it('runs one sync at a time', async () => {
        const {store, services} = await createTestStore({services: createServices(1)});

        await Promise.all([store.dispatch(syncCatalog()), store.dispatch(syncCatalog())]);

        expect(getRequestedPaths(services)).toEqual(['/catalog']);
    });

    it('sets the failed status and keeps the old data when the server is unreachable', async () => {
        const {store} = await createTestStore({tables: {cards}});

        await store.dispatch(syncCatalog());

        expect(selectCatalogSyncStatus(store.getState())).toBe('failed');
        expect(selectCatalog(store.getState()).cards).toEqual(cards);
    });

    it('prefetches the images once for each version', async () => {
        const {store, services} = await createTestStore({services: createServices(1)});

        await store.dispatch(syncCatalog());
        await store.dispatch(syncCatalog());

        expect(services.images.prefetchImages.mock.calls).toEqual([[['https://rollcall.test/images/air-cover.jpg']]]);
    });
});
