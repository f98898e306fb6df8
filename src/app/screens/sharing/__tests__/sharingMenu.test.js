import {act, screen, waitFor} from '@testing-library/react-native';
import QRCodeSvg from 'react-native-qrcode-svg';
import {DOUBLE_TAP_TIMEOUT_MS} from 'app/hooks/useDoubleTapGuard';
import {MyRosters} from 'app/screens/rosters/list/MyRosters';
import {selectRoster} from 'app/store/recordSelectors';
import {editRosterDraft} from 'app/store/rosterThunks';
import {setIsOnline} from 'app/store/statusSlice';
import {ApiError} from 'core/api/ApiError';
import {buildRosterContent, buildRosterTables} from 'test/builders/roster';
import {SHARE_SLUG} from 'test/builders/sharing';
import {buildServerRecord} from 'test/builders/userData';
import {createFakeApi} from 'test/fakes/createFakeApi';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {renderWithProviders} from 'test/renderWithProviders';

const SHARE_URL = `https://rollcall.test/r/${SHARE_SLUG}`;
const PRIVATE_ROSTER = {id: 'roster-1', content: buildRosterContent()};
const SHARED_ROSTER = {...PRIVATE_ROSTER, revision: 2, visibility: 'link', shareSlug: SHARE_SLUG};
const INCOMPLETE_CONTENT = buildRosterContent({characterRefs: []});

async function renderMenu(roster, {handlers, action, otherRosters = []} = {}) {
    const services = createFakeServices({api: createFakeApi(handlers)});
    const {store, user} = await renderWithProviders(<MyRosters />, {tables: buildRosterTables(), account: {rosters: [roster, ...otherRosters]}, services});
    const pressButton = async (name) => user.press(await screen.findByRole('button', {name}));
    if (action) {
        await act(async () => store.dispatch(action));
    }
    await user.press((await screen.findAllByRole('button', {name: /^Actions for/}))[0]);
    return {store, pressButton};
}

describe('Share link', () => {
    it('encodes the new link in the QR code', async () => {
        const {pressButton} = await renderMenu(PRIVATE_ROSTER, {handlers: {'POST /rosters/{id}/share': () => buildServerRecord(SHARED_ROSTER)}});

        await pressButton(/^Share link/);
        await screen.findByText(SHARE_URL);

        expect(screen.UNSAFE_getByType(QRCodeSvg).props.value).toBe(SHARE_URL);
    });

    it("requests a roster's link while another roster's request is pending", async () => {
        const otherRoster = {id: 'roster-2', content: buildRosterContent({name: 'Sky patrol'})};
        const shareRoster = ({params}) => (params.path.id === otherRoster.id ? buildServerRecord({...SHARED_ROSTER, ...otherRoster}) : new Promise(jest.fn()));
        const {pressButton} = await renderMenu(PRIVATE_ROSTER, {handlers: {'POST /rosters/{id}/share': shareRoster}, otherRosters: [otherRoster]});
        await pressButton(/^Share link/);
        await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_TIMEOUT_MS));
        await pressButton('Close');

        await pressButton('Actions for Sky patrol');
        await pressButton(/^Share link/);

        expect(await screen.findByText(SHARE_URL)).toBeOnTheScreen();
    });

    it('says that a new link needs a connection', async () => {
        const {pressButton} = await renderMenu(PRIVATE_ROSTER, {action: setIsOnline(false)});

        await pressButton(/^Share link/);

        expect(await screen.findByText('You’re offline. Connect and try again.')).toBeOnTheScreen();
    });

    it('shows an existing link offline', async () => {
        const {pressButton} = await renderMenu(SHARED_ROSTER, {action: setIsOnline(false)});

        await pressButton(/^Share link/);

        expect(await screen.findByText(SHARE_URL)).toBeOnTheScreen();
    });

    it('does not save the draft of a roster that already has a link', async () => {
        const action = editRosterDraft('roster-1', (content) => ({...content, name: 'Secret plan'}));
        const {store, pressButton} = await renderMenu(SHARED_ROSTER, {action});

        await pressButton(/^Share link/);

        expect(await screen.findByText('The link doesn’t show your unsaved changes.')).toBeOnTheScreen();
        expect(selectRoster(store.getState(), 'roster-1').content.name).toBe('League night');
    });

    it('says that saving from the sheet has hidden a published roster', async () => {
        const action = editRosterDraft('roster-1', () => INCOMPLETE_CONTENT);
        const {pressButton} = await renderMenu({...SHARED_ROSTER, visibility: 'public'}, {action});

        await pressButton(/^Share link/);
        await pressButton(/unsaved changes/);

        expect(await screen.findByText(/hidden from Published/, {includeHiddenElements: true})).toBeOnTheScreen();
    });

    it('says that the link of a roster deleted offline works until the next sync', async () => {
        const {pressButton} = await renderMenu(SHARED_ROSTER, {action: setIsOnline(false)});

        await pressButton('Delete');
        await pressButton('Delete');

        expect(await screen.findByText('Roster deleted. Its link keeps working until this phone syncs.')).toBeOnTheScreen();
    });

    it('warns that Stop sharing also unpublishes', async () => {
        const {pressButton} = await renderMenu({...SHARED_ROSTER, visibility: 'public'});

        await pressButton(/^Share link/);
        await pressButton('Stop sharing');

        expect(await screen.findByText(/^It leaves Published/)).toBeOnTheScreen();
    });

    it('reports a Stop sharing that did not reach the server', async () => {
        const {pressButton} = await renderMenu(SHARED_ROSTER);
        await pressButton(/^Share link/);
        await pressButton('Stop sharing');

        await pressButton('Stop sharing');

        expect(await screen.findByText(/^Can’t reach the server/)).toBeOnTheScreen();
    });
});

describe('Publish', () => {
    it('shows the display name before publishing', async () => {
        const {pressButton} = await renderMenu(PRIVATE_ROSTER);

        await pressButton(/^Publish/);

        expect(await screen.findByText(/your display name, Skybound/)).toBeOnTheScreen();
    });

    it('is disabled with the reason for an incomplete roster', async () => {
        await renderMenu({...PRIVATE_ROSTER, content: INCOMPLETE_CONTENT});

        expect(await screen.findByRole('button', {name: /^Publish/, disabled: true})).toHaveTextContent(/Needs at least one character/);
    });

    it('explains a refusal by the server', async () => {
        const handlers = {'POST /rosters/{id}/publish': () => Promise.reject(new ApiError({code: 'roster_invalid', status: 422}))};
        const {pressButton} = await renderMenu(PRIVATE_ROSTER, {handlers});
        await pressButton(/^Publish/);

        await pressButton('Publish');

        expect(await screen.findByText(/isn’t valid with the latest catalog/)).toBeOnTheScreen();
    });

    it('learns that the server published a roster although the request timed out', async () => {
        const buildPage = (records) => ({records, cursor: 2, hasMore: false});
        const handlers = {
            'POST /rosters/{id}/publish': () => Promise.reject(new ApiError({code: 'timeout'})),
            'GET /custom-cards': () => buildPage([]),
            'GET /rosters': () => buildPage([buildServerRecord({...SHARED_ROSTER, visibility: 'public'})]),
        };
        const {store, pressButton} = await renderMenu(PRIVATE_ROSTER, {handlers});
        await pressButton(/^Publish/);

        await pressButton('Publish');

        await waitFor(() => expect(selectRoster(store.getState(), 'roster-1').visibility).toBe('public'));
    });

    it('offers Unpublish for a published roster that is no longer valid', async () => {
        await renderMenu({...SHARED_ROSTER, visibility: 'public', content: INCOMPLETE_CONTENT});

        expect(await screen.findByRole('button', {name: /^Unpublish/})).toBeEnabled();
    });
});
