import {act, fireEvent, screen} from '@testing-library/react-native';
import {selectRosters} from 'app/store/recordSelectors';
import {closeSignInPrompt} from 'app/store/signInPromptSlice';
import {syncCatalog} from 'app/sync/syncCatalog';
import {ApiError} from 'core/api/ApiError';
import {buildCatalogUpdate, buildTacticCard} from 'test/builders/catalog';
import {buildCustomCard} from 'test/builders/customCard';
import {buildRosterTables} from 'test/builders/roster';
import {buildSharedRoster, SHARE_SLUG} from 'test/builders/sharing';
import {createFakeApi} from 'test/fakes/createFakeApi';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {renderWithProviders} from 'test/renderWithProviders';
import {RosterViewerScreen} from '../viewer/RosterViewerScreen';

const TIMEOUT_ERROR = new ApiError({code: 'timeout'});
const NOT_FOUND_ERROR = new ApiError({code: 'roster_not_found', status: 404});

async function renderViewer({sharedRoster = buildSharedRoster(), handleRequest = () => sharedRoster, ...storeOptions} = {}) {
    const props = {onOpenEntry: jest.fn(), onOpenRoster: jest.fn()};
    const services = createFakeServices({api: createFakeApi({'GET /r/{slug}': handleRequest})});
    const rendered = await renderWithProviders(<RosterViewerScreen slug={SHARE_SLUG} {...props} />, {tables: buildRosterTables(), services, ...storeOptions});
    const pressButton = async (name) => rendered.user.press(await screen.findByRole('button', {name}));
    return {...rendered, ...props, pressButton};
}

/** Waits for `text`, then closes the viewer and opens it again. */
async function reopenViewerAfter(text) {
    await screen.findByText(text);
    await screen.rerenderAsync(<RosterViewerScreen key={text} slug={SHARE_SLUG} />);
}

describe('RosterViewerScreen', () => {
    it('opens an embedded custom card', async () => {
        const customCard = buildCustomCard();
        const {onOpenEntry, pressButton} = await renderViewer({sharedRoster: buildSharedRoster({customCards: [customCard]})});

        await pressButton(/Tin Jackal/);

        expect(onOpenEntry).toHaveBeenCalledWith(expect.objectContaining({customCard}), expect.any(Array));
    });

    it('disables Export with the reason for an incomplete roster', async () => {
        await renderViewer({sharedRoster: buildSharedRoster({content: {characterRefs: []}})});

        expect(await screen.findByRole('button', {name: 'Export'})).toBeDisabled();
        expect(screen.getByText(/^Needs at least one character/)).toBeOnTheScreen();
    });

    it('loads the roster on Retry after a timeout', async () => {
        const {pressButton} = await renderViewer({handleRequest: jest.fn().mockRejectedValueOnce(TIMEOUT_ERROR).mockResolvedValue(buildSharedRoster())});
        await screen.findByText(/took too long/);

        await pressButton('Retry');

        expect(await screen.findByText('by Nimble Otter')).toBeOnTheScreen();
    });

    it('reopens a roster from the cache when the request fails', async () => {
        await renderViewer({handleRequest: jest.fn().mockResolvedValueOnce(buildSharedRoster()).mockRejectedValue(TIMEOUT_ERROR)});

        await reopenViewerAfter('by Nimble Otter');

        expect(await screen.findByText('Couldn’t check this roster for changes.')).toBeOnTheScreen();
        expect(screen.getByText('Stormcaller')).toBeOnTheScreen();
    });

    it('does not restore a revoked roster from the cache when a later request fails', async () => {
        const handleRequest = jest.fn().mockResolvedValueOnce(buildSharedRoster()).mockRejectedValueOnce(NOT_FOUND_ERROR).mockRejectedValue(TIMEOUT_ERROR);
        await renderViewer({handleRequest});
        await reopenViewerAfter('by Nimble Otter');

        await reopenViewerAfter('Roster no longer available');
        await act(() => jest.advanceTimersByTimeAsync(100));

        expect(screen.getByText('Roster no longer available')).toBeOnTheScreen();
    });

    it('shows the roster once Retry has downloaded the first catalog', async () => {
        const {store, services, pressButton} = await renderViewer({tables: undefined});
        await act(() => store.dispatch(syncCatalog()));
        await screen.findByText('Connect once to download the catalog');
        services.api.handlers['GET /catalog'] = () => buildCatalogUpdate(buildRosterTables());

        await pressButton('Retry');

        expect(await screen.findByText('Stormcaller')).toBeOnTheScreen();
    });

    it('repeats a failed roster request and a failed first catalog download with one Retry', async () => {
        const handleRequest = jest.fn().mockRejectedValueOnce(TIMEOUT_ERROR).mockResolvedValue(buildSharedRoster());
        const {store, services, pressButton} = await renderViewer({tables: undefined, handleRequest});
        await act(() => store.dispatch(syncCatalog()));
        await screen.findByText('Couldn’t load this roster');
        services.api.handlers['GET /catalog'] = () => buildCatalogUpdate(buildRosterTables());

        await pressButton('Retry');

        expect(await screen.findByText('Stormcaller')).toBeOnTheScreen();
    });

    it('syncs the catalog for a roster that was saved against a newer one', async () => {
        const api = createFakeApi({
            'GET /r/{slug}': () => buildSharedRoster({content: {catalogVersion: 2, tacticCardIds: ['tactic-smoke-screen']}}),
            'GET /catalog/version': () => ({versionToken: 'token-2'}),
            'GET /catalog': () => buildCatalogUpdate({version: 2, isReplacement: false, cards: [buildTacticCard({name: 'Smoke Screen'})]}),
        });

        await renderViewer({services: createFakeServices({api})});

        expect(await screen.findByText('Smoke Screen')).toBeOnTheScreen();
    });

    it('offers to open the copy after copying', async () => {
        const {store, onOpenRoster, pressButton} = await renderViewer({account: {}});

        await pressButton('Copy to my rosters');
        await pressButton('Open my copy');

        expect(onOpenRoster).toHaveBeenCalledWith(selectRosters(store.getState())[0].id);
    });

    it('saves one copy on a double tap', async () => {
        const {store} = await renderViewer({account: {}});
        const button = await screen.findByRole('button', {name: 'Copy to my rosters'});

        fireEvent.press(button);
        fireEvent.press(button);

        await screen.findByText('Open my copy');
        expect(selectRosters(store.getState())).toHaveLength(1);
    });

    it('keeps offering the copy after a guest cancels sign-in', async () => {
        const {store, pressButton} = await renderViewer();
        await pressButton('Copy to my rosters');

        await act(async () => store.dispatch(closeSignInPrompt()));

        expect(screen.getByRole('button', {name: 'Copy to my rosters'})).not.toBeBusy();
    });
});
