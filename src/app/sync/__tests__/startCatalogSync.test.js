import {createTestStore, flushStore} from 'test/createTestStore';
import {startCatalogSync} from '../startCatalogSync';

describe('startCatalogSync', () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.restoreAllMocks());

    it('retries a failed catalog write on foreground', async () => {
        jest.spyOn(console, 'error').mockImplementation();
        const {store, services} = await createTestStore({tables: {}});
        const setItem = jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));
        await Promise.allSettled([flushStore(store)]);
        setItem.mockRestore();
        store.dispatch(startCatalogSync());

        services.appLifecycle.emit(true);
        await jest.runOnlyPendingTimersAsync();

        expect(await services.storage.getItem('catalog')).toMatchObject({snapshot: {version: 1}});
    });
});
