import {act, screen} from '@testing-library/react-native';
import {selectRosters} from 'app/store/recordSelectors';
import {selectWorkingCopies} from 'app/store/rosterSelectors';
import {signedIn} from 'app/store/sessionSlice';
import {RECORD_LIMITS, ROSTER} from 'core/sync/recordTypes';
import {buildErrata, buildTacticCard} from 'test/builders/catalog';
import {buildCustomCard} from 'test/builders/customCard';
import {buildCharacterRefs, buildRosterContent, buildRosterTables} from 'test/builders/roster';
import {buildUser} from 'test/builders/userData';
import {renderWithProviders} from 'test/renderWithProviders';
import {MyRosters} from '../list/MyRosters';

const RETIRED_CARD = buildTacticCard({name: 'Smoke Screen'});
const TABLES = buildRosterTables({
    version: 2,
    errata: [buildErrata({cardId: 'stat-elan', version: 2})],
    deletedRows: [{table: 'cards', id: RETIRED_CARD.id, row: RETIRED_CARD}],
});

async function renderList({content, visibility} = {}) {
    const rendered = await renderWithProviders(<MyRosters />, {
        tables: TABLES,
        account: {
            rosters: [{id: 'roster-1', content: buildRosterContent(content), visibility}],
            customCards: [{id: 'custom-1', content: buildCustomCard().content}],
        },
    });
    const pressButton = async (name) => rendered.user.press(await screen.findByRole('button', {name}));
    return {...rendered, pressButton};
}

async function renderMenu(options) {
    const rendered = await renderList(options);
    await rendered.pressButton('Actions for League night');
    return rendered;
}

async function renderTournamentExport(options) {
    const rendered = await renderMenu(options);
    await rendered.pressButton(/^Export/);
    await rendered.user.press(await screen.findByRole('tab', {name: 'Tournament'}));
    return rendered;
}

describe('MyRosters', () => {
    it('shows a guest "No rosters yet"', async () => {
        await renderWithProviders(<MyRosters />, {tables: TABLES});

        expect(screen.getByText('No rosters yet')).toBeOnTheScreen();
    });

    it("offers Retry while an account's rosters have not been downloaded", async () => {
        const {store} = await renderWithProviders(<MyRosters />, {tables: TABLES});

        await act(async () => store.dispatch(signedIn({user: buildUser(), sessionId: 'session-1'})));

        expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    });

    it.each([
        ['Valid', {}],
        ['Incomplete', {crisisCardIds: []}],
        ['Invalid', {affiliationId: null}],
        ['Card retired', {tacticCardIds: [RETIRED_CARD.id]}],
        ['Updated card', {characterRefs: buildCharacterRefs(['elan'])}],
        ['Skywatch · 1 character', {}],
        ['Stormcaller · 1 character', {affiliationId: null}],
        ['Skywatch · 1 character · 1 custom', {characterRefs: [{id: 'custom-1', custom: true}]}],
    ])('shows %j', async (expectedText, content) => {
        await renderList({content});

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('shows the visibility', async () => {
        await renderList({visibility: 'link'});

        expect(screen.getByText(/^Shared by link · edited/)).toBeOnTheScreen();
    });
});

describe('the roster menu', () => {
    it('disables Export with the reason', async () => {
        await renderMenu({content: {affiliationId: null}});

        expect(await screen.findByRole('button', {name: 'Export', disabled: true})).toHaveTextContent(/Air Cover · Requires affiliation Skywatch/);
    });

    it('saves a duplicate as a private roster', async () => {
        const {store, pressButton} = await renderMenu({visibility: 'public'});

        await pressButton('Duplicate');

        await screen.findByText('Created “League night (copy)”');
        expect(selectRosters(store.getState())[0]).toMatchObject({content: {name: 'League night (copy)'}, visibility: 'private'});
    });

    it('leaves no duplicate at the roster limit', async () => {
        jest.replaceProperty(RECORD_LIMITS, ROSTER, 1);
        const {store, pressButton} = await renderMenu();

        await pressButton('Duplicate');

        await screen.findByText(/^An account holds up to/);
        expect(selectWorkingCopies(store.getState())).toHaveLength(1);
    });

    it.each([
        ['Delete', 0],
        ['Cancel', 1],
    ])('after Delete and %s leaves %i rosters', async (answer, expectedCount) => {
        const {store, pressButton} = await renderMenu();

        await pressButton('Delete');
        await pressButton(answer);

        expect(selectRosters(store.getState())).toHaveLength(expectedCount);
    });
});

describe('the export sheet', () => {
    it('passes the text to the share sheet', async () => {
        const {services, pressButton} = await renderTournamentExport();

        await pressButton('Share');

        expect(services.share.shareText).toHaveBeenCalledWith({title: 'League night', message: expect.stringContaining('* Stormcaller (4)')});
    });

    it('reports a share sheet that fails to open', async () => {
        const {services, pressButton} = await renderTournamentExport();
        services.share.shareText.mockRejectedValue(new Error('no activity'));

        await pressButton('Share');

        expect(await screen.findByText(/Couldn’t open the share sheet/, {includeHiddenElements: true})).toBeOnTheScreen();
    });

    it('copies the roster code alone', async () => {
        const {services, pressButton} = await renderTournamentExport();

        await pressButton('Copy code');

        expect(services.clipboard.setText).toHaveBeenCalledWith('00100101,00100201,00100301,00100302,00100303,00100401,00100402,00100403');
    });

    it('names the card that the virtual tabletop cannot load', async () => {
        const {pressButton} = await renderMenu({content: {characterRefs: [{id: 'custom-1', custom: true}]}});

        await pressButton(/^Export/);

        expect(await screen.findByText('Tin Jackal has no code, so the tabletop won’t load it.')).toBeOnTheScreen();
    });

    it('names the custom card that the tournament format omits', async () => {
        await renderTournamentExport({content: {characterRefs: [{id: 'custom-1', custom: true}]}});

        expect(screen.getByText('Tin Jackal is a custom card, so it’s left out.')).toBeOnTheScreen();
    });
});
