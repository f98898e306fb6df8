import {act, fireEventAsync, screen} from '@testing-library/react-native';
import * as catalogImageModule from 'app/components/art/CatalogImage';
import {editRosterDraft} from 'app/store/rosterThunks';
import {buildRosterContent, buildRosterTables} from 'test/builders/roster';
import {createFakeLeaveGuard} from 'test/fakes/createFakeLeaveGuard';
import {renderWithProviders} from 'test/renderWithProviders';
import * as rosterEditorModule from '../editor/RosterEditor';
import {RosterEditorScreen} from '../editor/RosterEditorScreen';
import {MyRosters} from '../list/MyRosters';
import * as rosterCardModule from '../parts/RosterCard';
import * as rosterItemRowModule from '../parts/RosterItemRow';

const ROSTER_ID = 'roster-1';

const editorSpy = jest.spyOn(rosterEditorModule, 'RosterEditor');
const imageSpy = jest.spyOn(catalogImageModule, 'CatalogImage');
const rosterCardSpy = jest.spyOn(rosterCardModule, 'RosterCard');
const rowSpy = jest.spyOn(rosterItemRowModule, 'RosterItemRow');

/** Renders `element` with one saved roster, and resets the spies' call counts. */
async function renderWithRoster(element) {
    const account = {rosters: [{id: ROSTER_ID, content: buildRosterContent()}]};
    const rendered = await renderWithProviders(element, {tables: buildRosterTables(), account});
    jest.clearAllMocks();
    return rendered;
}

describe('the roster editor', () => {
    const editor = <RosterEditorScreen rosterId={ROSTER_ID} leaveGuard={createFakeLeaveGuard()} />;

    it('renders once for a keystroke in the name', async () => {
        await renderWithRoster(editor);

        await fireEventAsync.changeText(screen.getByLabelText('Roster name'), 'League nights');

        expect(editorSpy).toHaveBeenCalledTimes(1);
    });

    it('renders no tactic or crisis row again when a character is added', async () => {
        const {store} = await renderWithRoster(editor);
        const addCharacter = (content) => ({...content, characterRefs: [...content.characterRefs, {id: 'elan', custom: false}]});

        await act(async () => store.dispatch(editRosterDraft(ROSTER_ID, addCharacter)));

        const renderedEntryTypes = new Set(rowSpy.mock.calls.map(([{item}]) => item.entry.type));
        expect(renderedEntryTypes).toEqual(new Set(['character']));
    });
});

describe('My Rosters', () => {
    it('refreshes the edit time of a card without rendering its portraits', async () => {
        await renderWithRoster(<MyRosters />);

        await act(async () => jest.advanceTimersByTime(60000));

        expect(rosterCardSpy).toHaveBeenCalledTimes(1);
        expect(imageSpy).not.toHaveBeenCalled();
    });
});
