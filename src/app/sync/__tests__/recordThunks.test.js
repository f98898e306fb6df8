import range from 'lodash/range';
import {selectRoster, selectRosters, selectUnsyncedChanges} from 'app/store/recordSelectors';
import {ROSTER} from 'core/sync/recordTypes';
import {createChunkedStorage} from 'infra/storage/createChunkedStorage';
import {MAX_ROSTER_COUNT} from 'server/domain/limits';
import {buildServerRecord} from 'test/builders/userData';
import {createTestStore} from 'test/createTestStore';
import {createFakeKeyValueStore} from 'test/fakes/createFakeKeyValueStore';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {signInTestUser} from 'test/signInTestUser';
import {createDeferredHandler, createErrorHandler, createSignedInStore, saveRosterName} from 'test/syncHelpers';
import {deleteRecord, requestRosterAction} from '../recordThunks';
import {syncUserData} from '../syncThunks';

const ROSTERS_AT_LIMIT = range(MAX_ROSTER_COUNT).map((index) => ({id: `roster-${index}`}));

function createStoreOnDisk(valuesByKey) {
    return createTestStore({services: createFakeServices({storage: createChunkedStorage(createFakeKeyValueStore(valuesByKey))})});
}

function failStorageWrites({storage}) {
    // redux-persist logs each failed write.
    jest.spyOn(console, 'error').mockImplementation();
    return jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));
}

describe('saveRecord', () => {
    afterEach(() => jest.restoreAllMocks());

    it('has the roster on disk when it resolves, so that it survives a kill', async () => {
        const valuesByKey = new Map();
        const {store} = await createStoreOnDisk(valuesByKey);
        await store.dispatch(signInTestUser());

        await saveRosterName(store, 'roster-1', 'Sky patrol');
        const {store: restartedStore} = await createStoreOnDisk(new Map(valuesByKey));

        expect(selectRoster(restartedStore.getState(), 'roster-1')).toMatchObject({content: {name: 'Sky patrol'}, syncState: 'local'});
    });

    it('rejects when the storage write fails', async () => {
        const {store, services} = await createSignedInStore();
        failStorageWrites(services);

        await expect(saveRosterName(store, 'roster-1', 'Sky patrol')).rejects.toThrow('storage write failed');
    });

    it('succeeds on a second attempt once storage works again', async () => {
        const {store, services} = await createSignedInStore();
        const setItem = failStorageWrites(services);
        await expect(saveRosterName(store, 'roster-1', 'Sky patrol')).rejects.toThrow();
        setItem.mockRestore();

        await expect(saveRosterName(store, 'roster-1', 'Sky patrol')).resolves.toMatchObject({id: 'roster-1'});
    });

    it('refuses a new roster past the limit', async () => {
        const {store} = await createSignedInStore({rosters: ROSTERS_AT_LIMIT});

        await expect(saveRosterName(store, 'one-more', 'Sky patrol')).rejects.toMatchObject({name: 'RecordLimitError', limit: MAX_ROSTER_COUNT});
    });

    it('saves an existing roster at the limit', async () => {
        const {store} = await createSignedInStore({rosters: ROSTERS_AT_LIMIT});

        await expect(saveRosterName(store, 'roster-0', 'Renamed')).resolves.toMatchObject({content: {name: 'Renamed'}});
    });

    it('keeps the identity of the other records', async () => {
        const {store} = await createSignedInStore({rosters: [{id: 'roster-1'}, {id: 'roster-2'}]});
        const otherRoster = selectRoster(store.getState(), 'roster-2');

        await saveRosterName(store, 'roster-1', 'Renamed');

        expect(selectRosters(store.getState())).toContain(otherRoster);
    });
});

describe('deleteRecord', () => {
    it('hides the record and counts the deletion as an unsynced change', async () => {
        const {store} = await createSignedInStore({rosters: [{id: 'roster-1'}]});

        await store.dispatch(deleteRecord({recordType: ROSTER, id: 'roster-1'}));

        expect(selectRosters(store.getState())).toEqual([]);
        expect(selectUnsyncedChanges(store.getState())).toMatchObject([{recordType: ROSTER, id: 'roster-1'}]);
    });
});

describe('requestRosterAction', () => {
    const shareRoster = () => requestRosterAction('POST', '/rosters/{id}/share', 'roster-1');
    const handlers = {'POST /rosters/{id}/share': () => buildServerRecord({id: 'roster-1', revision: 2, visibility: 'link', shareSlug: 'abcdefghij'})};

    it('pushes the roster before it calls the route', async () => {
        const {store, api} = await createSignedInStore({handlers});
        await saveRosterName(store, 'roster-1', 'Sky patrol');

        await store.dispatch(shareRoster());

        expect(api.request.mock.calls.map(([, path]) => path)).toEqual(['/rosters', '/rosters/{id}/share']);
    });

    it('does not wait for a running pull when nothing is unsynced', async () => {
        const pull = createDeferredHandler();
        const {store} = await createSignedInStore({handlers: {...handlers, 'GET /rosters': pull.handleRequest}, rosters: [{id: 'roster-1'}]});
        store.dispatch(syncUserData());
        await pull.received;

        await expect(store.dispatch(shareRoster())).resolves.toMatchObject({visibility: 'link'});
    });

    it('stores the returned roster', async () => {
        const {store} = await createSignedInStore({handlers, rosters: [{id: 'roster-1'}]});

        await store.dispatch(shareRoster());

        expect(selectRoster(store.getState(), 'roster-1')).toMatchObject({visibility: 'link', shareSlug: 'abcdefghij'});
    });

    it('rejects with the reason when the server refuses the roster', async () => {
        const {store} = await createSignedInStore({handlers: {...handlers, 'PUT /rosters': createErrorHandler('record_limit_reached', 422)}});
        await saveRosterName(store, 'roster-1', 'Sky patrol');

        await expect(store.dispatch(shareRoster())).rejects.toMatchObject({code: 'record_limit_reached'});
    });
});
