import {buildTacticCard} from 'test/builders/catalog';
import {createTestStore, flushStore} from 'test/createTestStore';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {selectCatalog} from '../catalogSlice';
import {createAppStore} from '../createAppStore';
import {setTextScale} from '../settingsSlice';

const tables = {cards: [buildTacticCard()]};

async function createFlushedStore() {
    const {store, services} = await createTestStore({tables});
    await flushStore(store);
    return {store, services, setItem: jest.spyOn(services.storage, 'setItem')};
}

describe('createAppStore', () => {
    afterEach(() => jest.restoreAllMocks());

    it('restores the catalog after a restart', async () => {
        const {services} = await createFlushedStore();

        const restartedStore = await createAppStore(services);

        expect(selectCatalog(restartedStore.getState()).cards).toEqual(tables.cards);
    });

    it('writes nothing at a launch that changes nothing', async () => {
        const {services, setItem} = await createFlushedStore();

        await flushStore(await createAppStore(services));

        expect(setItem).not.toHaveBeenCalled();
    });

    it('writes only the slice that changed', async () => {
        const {store, setItem} = await createFlushedStore();

        store.dispatch(setTextScale(2));
        await flushStore(store);

        expect(setItem.mock.calls.map(([key]) => key)).toEqual(['settings']);
    });

    it('keeps the identity of the state across a flush', async () => {
        const {store} = await createFlushedStore();
        const state = store.getState();

        await flushStore(store);

        expect(store.getState()).toBe(state);
    });

    it('rejects without a write when a read fails', async () => {
        const storage = {getItem: jest.fn().mockRejectedValue(new Error('disk error')), setItem: jest.fn()};

        await expect(createAppStore(createFakeServices({storage}))).rejects.toThrow('disk error');
        expect(storage.setItem).not.toHaveBeenCalled();
    });

    describe('after a failed write', () => {
        async function createFailingStore() {
            jest.spyOn(console, 'error').mockImplementation();
            const {store, setItem} = await createFlushedStore();
            setItem.mockRejectedValue(new Error('disk full'));
            store.dispatch(setTextScale(2));
            return {store, setItem};
        }

        it('rejects flushStorage with the key', async () => {
            const {store} = await createFailingStore();

            await expect(flushStore(store)).rejects.toThrow('settings');
        });

        it('resolves flushStorage once storage works again', async () => {
            const {store, setItem} = await createFailingStore();
            await Promise.allSettled([flushStore(store)]);

            setItem.mockRestore();

            await expect(flushStore(store)).resolves.toBeUndefined();
        });
    });
});
