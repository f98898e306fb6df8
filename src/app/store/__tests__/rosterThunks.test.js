import {MAX_ROSTER_COUNT} from 'server/domain/limits';
import {buildRosterContent, buildRosterTables} from 'test/builders/roster';
import {createTestStore, flushStore} from 'test/createTestStore';
import {signInTestUser} from 'test/signInTestUser';
import {selectRoster} from '../recordSelectors';
import {selectRosterDraft} from '../rosterDraftsSlice';
import {selectResolvedRoster, selectWorkingCopy} from '../rosterSelectors';
import {createRosterDraft, discardBlankRosterDraft, editRosterDraft, finishRosterSave, saveGuestRosterDrafts} from '../rosterThunks';
import {signedOut} from '../sessionSlice';

const SAVED_ROSTER = {id: 'roster-1', content: buildRosterContent()};

async function createStore(account) {
    return (await createTestStore({tables: buildRosterTables(), account})).store;
}

function renameRoster(rosterId, name) {
    return editRosterDraft(rosterId, (content) => ({...content, name}));
}

describe('roster drafts', () => {
    it('survive a restart', async () => {
        const {store, services} = await createTestStore();
        const rosterId = store.dispatch(createRosterDraft({name: 'Sky patrol'}));
        await flushStore(store);

        const {store: restartedStore} = await createTestStore({services});

        expect(selectWorkingCopy(restartedStore.getState(), rosterId).content.name).toBe('Sky patrol');
    });

    it('are cleared on sign-out', async () => {
        const store = await createStore({});
        const rosterId = store.dispatch(createRosterDraft({name: 'Sky patrol'}));

        store.dispatch(signedOut());

        expect(selectWorkingCopy(store.getState(), rosterId)).toBeUndefined();
    });

    it.each([
        ['', false],
        ['Sky patrol', true],
    ])('named %j remain after discardBlankRosterDraft: %s', async (name, isKept) => {
        const store = await createStore();
        const rosterId = store.dispatch(createRosterDraft({name}));

        store.dispatch(discardBlankRosterDraft(rosterId));

        expect(selectRosterDraft(store.getState(), rosterId) !== undefined).toBe(isKept);
    });
});

describe('editRosterDraft', () => {
    it('leaves no draft when the saved content is restored', async () => {
        const store = await createStore({rosters: [SAVED_ROSTER]});

        store.dispatch(renameRoster(SAVED_ROSTER.id, 'Renamed'));
        store.dispatch(renameRoster(SAVED_ROSTER.id, SAVED_ROSTER.content.name));

        expect(selectRosterDraft(store.getState(), SAVED_ROSTER.id)).toBeUndefined();
    });

    it('keeps the base record when a newer revision arrives between edits', async () => {
        const store = await createStore({rosters: [SAVED_ROSTER]});
        store.dispatch(renameRoster(SAVED_ROSTER.id, 'First edit'));
        await store.dispatch(signInTestUser({rosters: [{id: SAVED_ROSTER.id, revision: 2, content: buildRosterContent({name: 'Remote edit'})}]}));

        store.dispatch(renameRoster(SAVED_ROSTER.id, 'Second edit'));

        expect(selectRosterDraft(store.getState(), SAVED_ROSTER.id).baseRecord.baseRevision).toBe(1);
    });

    it('keeps the identity of the resolved items when only the name changes', async () => {
        const store = await createStore({rosters: [SAVED_ROSTER]});
        const getItems = () => selectResolvedRoster(store.getState(), selectWorkingCopy(store.getState(), SAVED_ROSTER.id).content).items;
        const itemsBefore = getItems();

        store.dispatch(renameRoster(SAVED_ROSTER.id, 'Renamed'));

        expect(getItems()).toBe(itemsBefore);
    });
});

describe('finishRosterSave', () => {
    it('keeps an edit that was made during the save', async () => {
        const store = await createStore({rosters: [SAVED_ROSTER]});
        store.dispatch(renameRoster(SAVED_ROSTER.id, 'Saved edit'));
        const savedDraft = selectRosterDraft(store.getState(), SAVED_ROSTER.id);
        store.dispatch(renameRoster(SAVED_ROSTER.id, 'Later edit'));

        store.dispatch(finishRosterSave(savedDraft, selectRoster(store.getState(), SAVED_ROSTER.id)));

        expect(selectRosterDraft(store.getState(), SAVED_ROSTER.id).content.name).toBe('Later edit');
    });
});

describe('saveGuestRosterDrafts', () => {
    async function signInWithDraft(name, account) {
        const store = await createStore();
        const rosterId = store.dispatch(createRosterDraft(buildRosterContent({name})));
        await store.dispatch(signInTestUser(account));
        await store.dispatch(saveGuestRosterDrafts());
        return selectWorkingCopy(store.getState(), rosterId);
    }

    it('saves a named draft to the account', async () => {
        expect(await signInWithDraft('Sky patrol')).toMatchObject({draft: undefined, record: {content: {name: 'Sky patrol'}, syncState: 'local'}});
    });

    it('saves an unnamed draft under the title that the list shows', async () => {
        expect(await signInWithDraft(' ')).toMatchObject({draft: undefined, record: {content: {name: 'Untitled roster'}}});
    });

    it('does not save a blank draft', async () => {
        const store = await createStore({});
        const rosterId = store.dispatch(createRosterDraft());

        await store.dispatch(saveGuestRosterDrafts());

        expect(selectRoster(store.getState(), rosterId)).toBeUndefined();
    });

    it('keeps a draft whose name is too long', async () => {
        expect(await signInWithDraft('x'.repeat(61))).toMatchObject({draft: {baseRecord: null}, record: undefined});
    });

    it('keeps the draft when the account is at its roster limit', async () => {
        const rosters = Array.from({length: MAX_ROSTER_COUNT}, (_value, index) => ({...SAVED_ROSTER, id: `roster-${index}`}));

        expect(await signInWithDraft('Sky patrol', {rosters})).toMatchObject({draft: {baseRecord: null}, record: undefined});
    });
});
