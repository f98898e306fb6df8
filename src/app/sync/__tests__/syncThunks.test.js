import {selectRoster, selectRosters} from 'app/store/recordSelectors';
import {selectRecordTable} from 'app/store/recordsSlice';
import {selectLastSyncedAt, selectUser} from 'app/store/sessionSlice';
import {setIsOnline} from 'app/store/statusSlice';
import {selectConflicts} from 'app/store/syncStatusSlice';
import {CUSTOM_CARD, ROSTER} from 'core/sync/recordTypes';
import {buildPushResponse, buildServerRecord, buildUser} from 'test/builders/userData';
import {signInTestUser} from 'test/signInTestUser';
import {createDeferredHandler, createErrorHandler, createSignedInStore, getRequests, saveRosterName} from 'test/syncHelpers';
import {updateDisplayName} from '../accountThunks';
import {saveRecord} from '../recordThunks';
import {signOut} from '../signOut';
import {pushUserData, syncUserData} from '../syncThunks';

describe('syncUserData', () => {
    it('pushes custom cards before the rosters that may use them', async () => {
        const {store, api} = await createSignedInStore();
        await saveRosterName(store, 'roster-1', 'Sky patrol');
        await store.dispatch(saveRecord({recordType: CUSTOM_CARD, id: 'card-1', content: {name: 'Tin Jackal'}}));

        await store.dispatch(pushUserData());

        expect(api.request.mock.calls.map(([, path]) => path)).toEqual(['/custom-cards', '/rosters']);
    });

    it('keeps a display name that was saved while the account was being pulled', async () => {
        const accountPull = createDeferredHandler(() => buildUser());
        const {store} = await createSignedInStore({handlers: {'GET /account': accountPull.handleRequest, 'PATCH /account': ({body}) => buildUser(body)}});
        const sync = store.dispatch(syncUserData());
        await accountPull.received;

        await store.dispatch(updateDisplayName('Night Owl'));
        accountPull.release();
        await sync;

        expect(selectUser(store.getState()).displayName).toBe('Night Owl');
    });

    it('sends a mutation once when two syncs overlap', async () => {
        const {store, api} = await createSignedInStore();
        await saveRosterName(store, 'roster-1', 'Sky patrol');

        await Promise.all([store.dispatch(syncUserData()), store.dispatch(pushUserData())]);

        expect(getRequests(api, 'PUT /rosters')).toHaveLength(1);
    });

    it('sends successive offline edits of a record as one mutation', async () => {
        const {store, api} = await createSignedInStore();
        store.dispatch(setIsOnline(false));
        await saveRosterName(store, 'roster-1', 'First');
        await store.dispatch(syncUserData());
        await saveRosterName(store, 'roster-1', 'Second');
        store.dispatch(setIsOnline(true));

        await store.dispatch(syncUserData());

        expect(getRequests(api, 'PUT /rosters')).toMatchObject([{body: {content: {name: 'Second'}}}]);
    });

    it.each([
        ['timeout', null],
        ['internal_error', 500],
        ['rate_limited', 429],
    ])('leaves a roster local after %s', async (code, status) => {
        const {store} = await createSignedInStore({handlers: {'PUT /rosters': createErrorHandler(code, status)}});
        await saveRosterName(store, 'roster-1', 'Sky patrol');

        await store.dispatch(syncUserData());

        expect(selectRoster(store.getState(), 'roster-1').syncState).toBe('local');
    });

    it('syncs the other records when the server refuses one', async () => {
        const refuseRequest = createErrorHandler('invalid_request', 400);
        const {store} = await createSignedInStore({
            handlers: {'PUT /rosters': ({body}) => (body.id === 'refused' ? refuseRequest() : buildPushResponse(body))},
        });
        await saveRosterName(store, 'refused', 'Sky patrol');
        await saveRosterName(store, 'accepted', 'Night watch');

        await store.dispatch(syncUserData());

        expect(selectRoster(store.getState(), 'refused')).toMatchObject({syncState: 'conflict', content: {name: 'Sky patrol'}});
        expect(selectRoster(store.getState(), 'accepted').syncState).toBe('synced');
    });

    it('does not resend a refused record', async () => {
        const {store, api} = await createSignedInStore({handlers: {'PUT /rosters': createErrorHandler('invalid_request', 400)}});
        await saveRosterName(store, 'roster-1', 'Sky patrol');
        await store.dispatch(syncUserData());

        await store.dispatch(syncUserData());

        expect(getRequests(api, 'PUT /rosters')).toHaveLength(1);
    });

    it('pulls every page', async () => {
        const getPage = ({params: {query}}) => ({
            records: [buildServerRecord({id: `roster-${query.since}`})],
            cursor: query.since + 1,
            hasMore: query.since < 2,
        });
        const {store} = await createSignedInStore({handlers: {'GET /rosters': getPage}});

        await store.dispatch(syncUserData());

        expect(selectRosters(store.getState())).toHaveLength(3);
    });

    it('keeps the identity of the roster list when there is nothing to pull', async () => {
        const {store} = await createSignedInStore({rosters: [{id: 'roster-1'}]});
        const rosters = selectRosters(store.getState());

        await store.dispatch(syncUserData());

        expect(selectRosters(store.getState())).toBe(rosters);
    });

    it('records no sync time for a push that sent no request', async () => {
        const {store} = await createSignedInStore();

        await store.dispatch(pushUserData());

        expect(selectLastSyncedAt(store.getState())).toBeNull();
    });

    it('records a conflict for the notice', async () => {
        const conflictCopy = buildServerRecord({id: 'copy', content: {name: 'Theirs (conflict copy)'}});
        const {store} = await createSignedInStore({handlers: {'PUT /rosters': ({body}) => ({...buildPushResponse(body), conflictCopy})}});
        await saveRosterName(store, 'roster-1', 'Mine');

        await store.dispatch(syncUserData());

        expect(selectConflicts(store.getState())).toEqual([{recordType: ROSTER, copyName: 'Theirs (conflict copy)', isOriginalDeleted: false}]);
    });

    it('sends no crash report for an API error, whose message may quote content', async () => {
        const {store, services} = await createSignedInStore({handlers: {'PUT /rosters': createErrorHandler('internal_error', 500)}});
        await saveRosterName(store, 'roster-1', 'Sky patrol');

        await store.dispatch(syncUserData());

        expect(services.crashReporter.reportError).not.toHaveBeenCalled();
    });
});

describe('a sync that ends after sign-out', () => {
    async function switchUserDuringSync(store, deferredHandler, nextUserId) {
        const sync = store.dispatch(syncUserData());
        await deferredHandler.received;
        await store.dispatch(signOut());
        await store.dispatch(signInTestUser({user: buildUser({id: nextUserId})}));
        deferredHandler.release();
        await sync;
    }

    it.each(['user-1', 'user-2'])('writes nothing into the next session, of %s', async (nextUserId) => {
        const pull = createDeferredHandler(() => ({records: [buildServerRecord()], cursor: 7, hasMore: false}));
        const {store} = await createSignedInStore({handlers: {'GET /rosters': pull.handleRequest}});

        await switchUserDuringSync(store, pull, nextUserId);

        expect(selectRecordTable(store.getState(), ROSTER)).toEqual({cursor: 0, isFirstPullDone: true, statesById: {}});
    });

    it("sends nothing with the next account's token", async () => {
        const push = createDeferredHandler(({body}) => buildPushResponse(body));
        const {store, api} = await createSignedInStore({handlers: {'PUT /rosters': push.handleRequest}});
        await saveRosterName(store, 'roster-1', 'Sky patrol');
        await saveRosterName(store, 'roster-2', 'Night watch');

        await switchUserDuringSync(store, push, 'user-2');

        expect(getRequests(api, 'PUT /rosters').map((request) => request.sessionToken)).toEqual(['session-user-1']);
    });
});
