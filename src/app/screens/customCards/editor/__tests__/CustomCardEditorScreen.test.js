import {act, screen, within} from '@testing-library/react-native';
import {selectCustomCardDraftsById} from 'app/store/customCardDraftsSlice';
import {selectCustomCard} from 'app/store/recordSelectors';
import {storeServerRecord} from 'app/store/recordsSlice';
import {COLORS} from 'app/theme/tokens';
import {CUSTOM_CARD} from 'core/sync/recordTypes';
import {buildAbility} from 'test/builders/catalog';
import {buildCustomCard} from 'test/builders/customCard';
import {buildRosterContent} from 'test/builders/roster';
import {buildServerRecord, buildUser} from 'test/builders/userData';
import {flushStore} from 'test/createTestStore';
import {CUSTOM_CARD_ID, renderCustomCardEditor} from 'test/renderCustomCardEditor';

const ACCOUNT = {customCards: [buildCustomCard()]};

const getPreview = () => within(screen.getByLabelText('Preview'));

describe('CustomCardEditorScreen', () => {
    it('refuses a name of spaces', async () => {
        const {enterText, pressButton, getSavedContent} = await renderCustomCardEditor();
        await enterText('Name', '   ');

        await pressButton('Save');

        expect(screen.getByText('Name required')).toBeOnTheScreen();
        expect(getSavedContent()).toBeUndefined();
    });

    it('keeps a pasted name that is too long and names the limit', async () => {
        const {enterText} = await renderCustomCardEditor();

        await enterText('Name', 'n'.repeat(45));

        expect(screen.getByText('Use 40 characters or fewer')).toBeOnTheScreen();
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('n'.repeat(45));
    });

    it('counts the characters of the name as it is saved', async () => {
        const {enterText} = await renderCustomCardEditor();

        await enterText('Name', 'E\u0301lan');

        expect(screen.getByText('4/40')).toBeOnTheScreen();
    });

    it('highlights Save only after a saved card changes', async () => {
        const {pressButton} = await renderCustomCardEditor({account: ACCOUNT});
        expect(screen.getByRole('button', {name: 'Save'})).not.toHaveStyle({backgroundColor: COLORS.light.accent});

        await pressButton('Increase Size');

        expect(screen.getByRole('button', {name: 'Save'})).toHaveStyle({backgroundColor: COLORS.light.accent});
    });

    it('saves the edited fields and closes', async () => {
        const {user, enterText, pressButton, getSavedContent, leaveGuard} = await renderCustomCardEditor();
        await enterText('Name', ' Tin Jackal ');
        await pressButton('Increase Threat');
        await pressButton('Decrease Mystic defense');
        await user.press(screen.getByRole('tab', {name: 'Long'}));
        await pressButton('Add an affiliation');
        await user.press(await screen.findByRole('radio', {name: 'Wildkin'}));

        await pressButton('Save');

        expect(getSavedContent()).toEqual(buildCustomCard({threat: 4, attackDefense: 2, speed: 'long', affiliationIds: ['wildkin']}).content);
        expect(leaveGuard.leave).toHaveBeenCalledTimes(1);
    });

    it('leaves no draft behind after saving', async () => {
        const {store, enterText, pressButton} = await renderCustomCardEditor();
        await enterText('Name', 'Tin Jackal');

        await pressButton('Save');

        expect(selectCustomCardDraftsById(store.getState())).toEqual({});
    });

    it('previews the injured side', async () => {
        const {pressButton} = await renderCustomCardEditor();
        await pressButton('Decrease Injured stamina');

        await pressButton('Show the Injured side');

        expect(getPreview().getByLabelText('Stamina 4 (was 5)')).toBeOnTheScreen();
    });

    it('leaves an ability that would push the form off the screen to the full preview', async () => {
        const abilities = [buildAbility({name: 'Salvage', text: 'Gain power. '.repeat(30)})];

        await renderCustomCardEditor({account: {customCards: [buildCustomCard({abilities})]}});

        expect(getPreview().queryByText('Salvage')).not.toBeOnTheScreen();
        expect(getPreview().getByRole('button', {name: '1 ability'})).toBeOnTheScreen();
    });

    it('starts from a catalog character', async () => {
        await renderCustomCardEditor({sourceCardId: 'stat-kestrel'});

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kestrel');
        expect(screen.getByRole('button', {name: 'Remove Skywatch'})).toBeOnTheScreen();
        expect(getPreview().getByLabelText('Stamina 6')).toBeOnTheScreen();
    });

    it('restores the draft of a guest after a restart', async () => {
        const {store, services, enterText} = await renderCustomCardEditor({account: null});
        await enterText('Name', 'Paper Moth');
        await act(() => flushStore(store));
        await screen.unmountAsync();

        await renderCustomCardEditor({account: null, services});

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Paper Moth');
    });

    it('saves against the revision that it loaded, so that an edit from another device is not overwritten', async () => {
        const {store, pressButton} = await renderCustomCardEditor({account: ACCOUNT});
        await pressButton('Increase Size');
        const serverRecord = buildServerRecord({...buildCustomCard({threat: 9}), revision: 2});
        await act(async () => store.dispatch(storeServerRecord({userId: buildUser().id, recordType: CUSTOM_CARD, serverRecord})));

        await pressButton('Save');

        expect(selectCustomCard(store.getState(), CUSTOM_CARD_ID)).toMatchObject({baseRevision: 1, content: {size: 3}});
    });

    it('names the rosters that use a card before deleting it', async () => {
        const characterRefs = [{id: CUSTOM_CARD_ID, custom: true}];
        const rosters = [
            {id: 'roster-1', content: buildRosterContent({name: 'Heavy metal', characterRefs})},
            {id: 'roster-2', content: buildRosterContent({name: 'Scrapyard', characterRefs})},
            {id: 'roster-3', content: buildRosterContent({name: 'Sky patrol'})},
        ];
        const {pressButton} = await renderCustomCardEditor({account: {...ACCOUNT, rosters}});

        await pressButton('Delete');

        expect(screen.getByText(/It’s in 2 rosters: “Heavy metal”, “Scrapyard”\./)).toBeOnTheScreen();
    });

    it('deletes a card together with its draft', async () => {
        const {store, pressButton, getSavedContent} = await renderCustomCardEditor({account: ACCOUNT});
        await pressButton('Increase Size');

        await pressButton('Delete');
        await pressButton('Delete card');

        expect(getSavedContent()).toBeUndefined();
        expect(selectCustomCardDraftsById(store.getState())).toEqual({});
    });
});
