import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {DOUBLE_TAP_TIMEOUT_MS} from 'app/hooks/useDoubleTapGuard';
import {ScreenFocusContext} from 'app/providers/ScreenFocusContext';
import {selectWorkingCopy} from 'app/store/rosterSelectors';
import {pushUserData} from 'app/sync/syncThunks';
import {buildErrata, buildTacticCard} from 'test/builders/catalog';
import {buildCharacterRefs, buildRosterContent, buildRosterTables} from 'test/builders/roster';
import {createFakeLeaveGuard} from 'test/fakes/createFakeLeaveGuard';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {createFakeSyncApi} from 'test/fakes/createFakeSyncApi';
import {renderWithProviders} from 'test/renderWithProviders';
import {createErrorHandler} from 'test/syncHelpers';
import {RosterEditorScreen} from '../editor/RosterEditorScreen';

const ROSTER_ID = 'roster-1';

async function renderEditor({content, tables, visibility, services, rosterId = ROSTER_ID, leaveGuard = createFakeLeaveGuard(), ...callbacks} = {}) {
    const editor = <RosterEditorScreen rosterId={rosterId} leaveGuard={leaveGuard} {...callbacks} />;
    const {store, user} = await renderWithProviders(<ScreenFocusContext value={true}>{editor}</ScreenFocusContext>, {
        tables: buildRosterTables(tables),
        account: {rosters: [{id: ROSTER_ID, content: buildRosterContent(content), visibility}]},
        services,
    });
    return {
        store,
        user,
        blurScreen: () => screen.rerenderAsync(<ScreenFocusContext value={false}>{editor}</ScreenFocusContext>),
        getWorkingCopy: () => selectWorkingCopy(store.getState(), ROSTER_ID),
        pressButton: async (name) => user.press(await screen.findByRole('button', {name})),
    };
}

function changeName(name) {
    return fireEventAsync.changeText(screen.getByLabelText('Roster name'), name);
}

describe('RosterEditorScreen form', () => {
    it.each([
        ['  ', 'Name required'],
        ['x'.repeat(61), 'Use 60 characters or fewer'],
    ])('does not save the name %j', async (name, expectedError) => {
        const {getWorkingCopy, pressButton} = await renderEditor();

        await changeName(name);
        await pressButton('Save');

        expect(await screen.findByText(expectedError)).toBeOnTheScreen();
        expect(getWorkingCopy().record.content.name).toBe('League night');
    });

    it('counts the characters of the name as it is saved', async () => {
        await renderEditor();

        await changeName(`${'e\u0301'.repeat(60)} `);

        expect(screen.getByText('60/60')).toBeOnTheScreen();
    });

    it('saves the edited name and removes the draft', async () => {
        const {getWorkingCopy, pressButton} = await renderEditor();

        await changeName('Sky patrol ');
        await pressButton('Save');

        await screen.findByText('Roster saved');
        expect(getWorkingCopy()).toMatchObject({draft: undefined, record: {content: {name: 'Sky patrol'}}});
    });

    it('writes nothing when an unedited roster is saved after a catalog update', async () => {
        const {getWorkingCopy, pressButton} = await renderEditor({tables: {version: 2}});

        await pressButton('Save');

        await screen.findByText('Roster saved');
        expect(getWorkingCopy().record.syncState).toBe('synced');
    });

    it('flags a tactic after the affiliation changes', async () => {
        const {user, pressButton} = await renderEditor();

        await pressButton('Affiliation: Skywatch');
        await user.press(await screen.findByRole('radio', {name: 'Wildkin'}));

        expect(await screen.findByText('Requires affiliation Skywatch')).toBeOnTheScreen();
    });

    it('applies the limits of the chosen format', async () => {
        const {user, pressButton} = await renderEditor();

        await pressButton('Format: Classic format');
        await user.press(await screen.findByRole('radio', {name: /Event/}));

        expect(await screen.findByRole('button', {name: 'Secure crises: 3 of 5'})).toBeOnTheScreen();
    });

    it('has no format picker when the catalog has no formats', async () => {
        await renderEditor({tables: {rosterFormats: []}});

        expect(screen.queryByRole('button', {name: /^Format/})).toBeNull();
    });

    it('tells the owner that a save has hidden a published roster', async () => {
        const {pressButton} = await renderEditor({visibility: 'public'});

        await pressButton('Remove Stormcaller');
        await pressButton('Save');

        expect(await screen.findByText(/Roster saved. It’s hidden from Published/)).toBeOnTheScreen();
    });

    it('gives the reason when the server refuses the roster', async () => {
        const api = createFakeSyncApi({'PUT /rosters': createErrorHandler('record_limit_reached', 422)});
        const {store, pressButton} = await renderEditor({services: createFakeServices({api})});
        await changeName('Sky patrol');
        await pressButton('Save');

        await act(() => store.dispatch(pushUserData()));

        expect(screen.getByText(/An account holds up to 1,000 rosters/)).toBeOnTheScreen();
    });

    it('enables the leave guard after an edit', async () => {
        const leaveGuard = createFakeLeaveGuard();
        await renderEditor({leaveGuard});

        await changeName('Sky patrol');

        expect(leaveGuard.setIsEnabled).toHaveBeenLastCalledWith(true);
    });

    it('reports a roster that does not exist', async () => {
        await renderEditor({rosterId: 'deleted'});

        expect(screen.getByText('Roster no longer available')).toBeOnTheScreen();
    });
});

describe('RosterEditorScreen cards', () => {
    it('opens a card with the entries that the roster holds after an edit', async () => {
        const onOpenEntry = jest.fn();
        const {user, pressButton} = await renderEditor({content: {crisisCardIds: []}, onOpenEntry});
        await pressButton('Remove Stormcaller');

        await user.press(screen.getByText('Air Cover'));

        const expectedEntry = expect.objectContaining({name: 'Air Cover'});
        expect(onOpenEntry).toHaveBeenCalledWith(expectedEntry, [expectedEntry]);
    });

    const characterRefs = buildCharacterRefs(['stormcaller', 'elan', 'old-fang']);

    it('restores a removed card at its index after another edit', async () => {
        const {getWorkingCopy, pressButton} = await renderEditor({content: {characterRefs}});

        await pressButton('Remove Élan');
        await changeName('Sky patrol');
        await pressButton('Undo');

        expect(getWorkingCopy().content).toMatchObject({name: 'Sky patrol', characterRefs});
    });

    it('restores a card that was removed from a roster over its limit', async () => {
        const {getWorkingCopy, pressButton} = await renderEditor({
            content: {characterRefs: buildCharacterRefs(buildRosterTables().characters.map(({id}) => id))},
        });

        await pressButton('Remove Élan');
        await pressButton('Undo');

        expect(getWorkingCopy().content.characterRefs).toHaveLength(11);
    });

    it('stops offering Undo when the editor closes', async () => {
        const {pressButton} = await renderEditor();
        await pressButton('Remove Stormcaller');

        await screen.rerenderAsync(<></>);

        expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
    });

    it('stops offering Undo when another screen covers the editor', async () => {
        const {blurScreen, pressButton} = await renderEditor();
        await pressButton('Remove Stormcaller');

        await blurScreen();

        expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
    });

    it('keeps the next card when the second tap of a double tap hits its Remove button', async () => {
        const {getWorkingCopy, pressButton} = await renderEditor({content: {characterRefs}});

        await pressButton('Remove Stormcaller');
        await pressButton('Remove Élan');

        expect(getWorkingCopy().content.characterRefs).toEqual(buildCharacterRefs(['elan', 'old-fang']));
    });

    it('removes a second card after the double tap timeout', async () => {
        const {getWorkingCopy, pressButton} = await renderEditor({content: {characterRefs}});
        await pressButton('Remove Stormcaller');
        await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_TIMEOUT_MS));

        await pressButton('Remove Élan');

        expect(getWorkingCopy().content.characterRefs).toEqual(buildCharacterRefs(['old-fang']));
    });

    it('moves a character with a screen reader action', async () => {
        const {getWorkingCopy} = await renderEditor({content: {characterRefs}});

        await fireEventAsync(screen.getByRole('button', {name: 'Reorder Élan'}), 'accessibilityAction', {nativeEvent: {actionName: 'moveUp'}});

        expect(getWorkingCopy().content.characterRefs).toEqual(buildCharacterRefs(['elan', 'stormcaller', 'old-fang']));
    });

    it('names a retired card and removes it on request', async () => {
        const row = buildTacticCard({name: 'Smoke Screen'});
        const {getWorkingCopy, pressButton} = await renderEditor({
            content: {tacticCardIds: [row.id]},
            tables: {deletedRows: [{table: 'cards', id: row.id, row}]},
        });

        await pressButton(/Card retired: Smoke Screen/);

        expect(getWorkingCopy().content.tacticCardIds).toEqual([]);
    });
});

describe('RosterEditorScreen with newer errata', () => {
    const tables = {version: 2, errata: [buildErrata({version: 2})]};

    it('leads to the errata', async () => {
        const onOpenErrata = jest.fn();
        const {pressButton} = await renderEditor({tables, onOpenErrata});

        await pressButton(/Updated card: Stormcaller/);

        expect(onOpenErrata).toHaveBeenCalledWith('stat-stormcaller');
    });

    it('clears "Updated card" on a save', async () => {
        const {pressButton} = await renderEditor({tables});

        await pressButton('Save');

        await screen.findByText('Roster saved');
        expect(screen.queryByText(/Updated card/)).toBeNull();
    });
});
