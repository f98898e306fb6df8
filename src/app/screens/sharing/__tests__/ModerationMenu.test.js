import {act, screen} from '@testing-library/react-native';
import {selectHiddenAuthorNames, selectReportedSlugs} from 'app/store/moderationSlice';
import {setIsOnline} from 'app/store/statusSlice';
import {ApiError} from 'core/api/ApiError';
import {buildRosterContent, buildRosterTables} from 'test/builders/roster';
import {buildSharedRoster, SHARE_SLUG} from 'test/builders/sharing';
import {createFakeApi} from 'test/fakes/createFakeApi';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {renderWithProviders} from 'test/renderWithProviders';
import {RosterViewerScreen} from '../viewer/RosterViewerScreen';

const UNREACHABLE_ERROR = new ApiError({code: 'unreachable'});

async function renderViewer({handleReport = jest.fn(), account} = {}) {
    const api = createFakeApi({'GET /r/{slug}': () => buildSharedRoster(), 'POST /r/{slug}/report': handleReport});
    const storeOptions = {tables: buildRosterTables(), account, services: createFakeServices({api})};
    const {store, user} = await renderWithProviders(<RosterViewerScreen slug={SHARE_SLUG} />, storeOptions);
    await screen.findByText('by Nimble Otter');

    const pressButton = async (name) => user.press(await screen.findByRole('button', {name}));

    async function chooseAction(name) {
        await pressButton('Report or hide');
        await pressButton(name);
    }

    async function sendReport() {
        await chooseAction(/^Report roster/);
        await user.press(await screen.findByRole('radio', {name: /^Spam/}));
        await pressButton('Send report');
    }

    return {store, handleReport, pressButton, chooseAction, sendReport};
}

it("does not offer the menu for the player's own roster", async () => {
    await renderViewer({account: {rosters: [{content: buildRosterContent(), visibility: 'public', shareSlug: SHARE_SLUG}]}});

    expect(screen.queryByRole('button', {name: 'Report or hide'})).toBeNull();
});

describe('Report roster', () => {
    it('asks for a reason first', async () => {
        const {chooseAction} = await renderViewer();

        await chooseAction(/^Report roster/);

        expect(await screen.findByRole('button', {name: 'Choose a reason'})).toBeDisabled();
    });

    it("sends the reason without a signed-in player's session token", async () => {
        const {handleReport, sendReport} = await renderViewer({account: {}});

        await sendReport();

        await screen.findByText('Report sent');
        expect(handleReport.mock.calls).toEqual([[{params: {path: {slug: SHARE_SLUG}}, body: {reason: 'spam'}}]]);
    });

    it('is disabled for a roster that is already reported', async () => {
        const {pressButton, sendReport} = await renderViewer();
        await sendReport();
        await pressButton('Done');

        await pressButton('Report or hide');

        expect(await screen.findByRole('button', {name: /You’ve reported this roster/})).toBeDisabled();
    });

    it('does not record a report that failed offline', async () => {
        const {store, sendReport} = await renderViewer({handleReport: () => Promise.reject(UNREACHABLE_ERROR)});
        await act(async () => store.dispatch(setIsOnline(false)));

        await sendReport();

        await screen.findByText('You’re offline. Connect and try again.');
        expect(selectReportedSlugs(store.getState())).toEqual([]);
    });

    it('sends the same reason on Retry', async () => {
        const {handleReport, pressButton, sendReport} = await renderViewer({handleReport: jest.fn().mockRejectedValueOnce(UNREACHABLE_ERROR)});
        await sendReport();

        await pressButton('Retry');

        await screen.findByText('Report sent');
        expect(handleReport).toHaveBeenNthCalledWith(2, expect.objectContaining({body: {reason: 'spam'}}));
    });

    it('says how long the rate limit lasts', async () => {
        const error = new ApiError({code: 'rate_limited', status: 429, details: {retryAfterSeconds: 600}});
        const {sendReport} = await renderViewer({handleReport: () => Promise.reject(error)});

        await sendReport();

        expect(await screen.findByText('Too many requests. Try again in 10 minutes.')).toBeOnTheScreen();
    });

    it('removes a roster that is already gone from the viewer', async () => {
        const {sendReport} = await renderViewer({handleReport: () => Promise.reject(new ApiError({code: 'roster_not_found', status: 404}))});

        await sendReport();

        expect(await screen.findByText('Roster no longer available')).toBeOnTheScreen();
        expect(screen.getByText('Nothing left to report')).toBeOnTheScreen();
    });

    it.each([
        ['Report sent', () => Promise.resolve()],
        ['Couldn’t send your report', () => Promise.reject(UNREACHABLE_ERROR)],
    ])('shows the toast "%s" when the response arrives after the viewer has closed', async (expectedMessage, createResponse) => {
        let resolveRequest;
        const response = new Promise((resolve) => {
            resolveRequest = resolve;
        });
        const {sendReport} = await renderViewer({handleReport: () => response});
        await sendReport();
        await screen.rerenderAsync(<></>);

        await act(async () => resolveRequest(createResponse()));

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });
});

describe('Hide author', () => {
    it("stores the author's display name", async () => {
        const {store, chooseAction} = await renderViewer();

        await chooseAction(/^Hide author/);

        expect(selectHiddenAuthorNames(store.getState())).toEqual(['Nimble Otter']);
    });

    it("is reversed by the toast's Undo", async () => {
        const {store, pressButton, chooseAction} = await renderViewer();
        await chooseAction(/^Hide author/);

        await pressButton('Undo');

        expect(selectHiddenAuthorNames(store.getState())).toEqual([]);
    });

    it('is reversed from the same menu', async () => {
        const {store, chooseAction} = await renderViewer();
        await chooseAction(/^Hide author/);

        await chooseAction(/^Unhide author/);

        expect(selectHiddenAuthorNames(store.getState())).toEqual([]);
    });
});
