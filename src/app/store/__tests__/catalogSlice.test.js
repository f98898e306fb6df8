import range from 'lodash/range';
import {MAX_LOG_JSON_LENGTH, MAX_LOGGED_UPDATE_COUNT} from 'core/catalog/updateLog';
import {buildCatalogUpdate, buildTacticCard} from 'test/builders/catalog';
import {createTestStore, flushStore} from 'test/createTestStore';
import {receiveCatalogUpdate, selectCatalog} from '../catalogSlice';
import {createAppStore} from '../createAppStore';

describe('receiveCatalogUpdate', () => {
    let store;
    let services;

    /** By default the update sets the text of the only card to "Version N". */
    async function storeUpdate(version, overrides) {
        const cards = [buildTacticCard({text: `Version ${version}`})];
        store.dispatch(receiveCatalogUpdate(buildCatalogUpdate({version, isReplacement: false, cards, ...overrides})));
        await flushStore(store);
    }

    async function listWrittenKeys(version, overrides) {
        const setItem = jest.spyOn(services.storage, 'setItem');
        await storeUpdate(version, overrides);
        return setItem.mock.calls.map(([key]) => key);
    }

    async function readCatalogAfterRestart() {
        return selectCatalog((await createAppStore(services)).getState());
    }

    beforeEach(async () => {
        ({store, services} = await createTestStore());
        await storeUpdate(1, {isReplacement: true});
    });

    it('stores a small update without rewriting the snapshot', async () => {
        expect(await listWrittenKeys(2)).toEqual(['catalogUpdateLog']);
    });

    it('does not index the catalog again when a later save flushes storage', async () => {
        await storeUpdate(2);
        const catalog = selectCatalog(store.getState());

        await flushStore(store);

        expect(selectCatalog(store.getState())).toBe(catalog);
    });

    it('replays the updates in order after a restart', async () => {
        await storeUpdate(2);
        await storeUpdate(3);

        expect(await readCatalogAfterRestart()).toMatchObject({version: 3, cards: [{text: 'Version 3'}]});
    });

    it('rewrites the snapshot when the log is full', async () => {
        for (const index of range(MAX_LOGGED_UPDATE_COUNT)) {
            await storeUpdate(2 + index);
        }

        expect(await listWrittenKeys(2 + MAX_LOGGED_UPDATE_COUNT)).toContain('catalog');
    });

    it('merges the log into the snapshot with a large update', async () => {
        await storeUpdate(2);

        await storeUpdate(3, {cards: [buildTacticCard({name: 'Downlink', text: 'a'.repeat(MAX_LOG_JSON_LENGTH)})]});

        expect(await services.storage.getItem('catalog')).toMatchObject({snapshot: {cards: [{text: 'Version 2'}, {name: 'Downlink'}]}});
    });

    it('does not store a malformed update', async () => {
        await expect(storeUpdate(2, {cards: undefined})).rejects.toThrow(TypeError);

        expect(await readCatalogAfterRestart()).toMatchObject({version: 1});
    });

    it.each([
        ['catalog', 1],
        ['catalogUpdateLog', 3],
    ])('restarts on one whole version when the app is killed before it writes %s', async (unwrittenKey, expectedVersion) => {
        await storeUpdate(2);
        const {setItem} = services.storage;
        services.storage.setItem = async (key, value) => (key === unwrittenKey ? undefined : setItem(key, value));

        await storeUpdate(3, {isReplacement: true});

        expect(await readCatalogAfterRestart()).toMatchObject({version: expectedVersion, cards: [{text: `Version ${expectedVersion}`}]});
    });
});
