import {act, screen, within} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {selectRoster} from 'app/store/recordSelectors';
import {selectIsSignedIn, sessionExpired} from 'app/store/sessionSlice';
import {selectTextScale, selectThemePreference} from 'app/store/settingsSlice';
import {setIsOnline} from 'app/store/statusSlice';
import {buildPushResponse, buildServerRecord} from 'test/builders/userData';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {createFakeSyncApi} from 'test/fakes/createFakeSyncApi';
import {renderWithProviders} from 'test/renderWithProviders';
import {createDeferredHandler, createErrorHandler, saveRosterName} from 'test/syncHelpers';
import {AccountOverlays} from '../AccountOverlays';
import {AccountScreen} from '../AccountScreen';

const refuseToken = createErrorHandler('unauthorized', 401);

async function renderAccount(handlers) {
    const element = (
        <>
            <AccountScreen />
            <AccountOverlays />
        </>
    );
    const services = createFakeServices({api: createFakeSyncApi(handlers)});
    const {store, user} = await renderWithProviders(element, {services, tables: {}, account: {rosters: [{id: 'roster-1', content: {name: 'Synced'}}]}});
    const pressButton = (name) => user.press(screen.getByRole('button', {name}));
    return {store, user, pressButton};
}

async function renderAfterSyncingEdit(handlers) {
    const account = await renderAccount(handlers);
    await act(() => saveRosterName(account.store, 'roster-1', 'Sky patrol'));
    await account.pressButton('Sync now');
    return account;
}

describe('sync status', () => {
    const rejectingHandlers = {'PUT /rosters': createErrorHandler('record_limit_reached', 422)};

    it('shows the time since the last sync', async () => {
        await renderAfterSyncingEdit();

        await act(() => jest.advanceTimersByTimeAsync(5 * 60000));

        expect(screen.getByText('5 minutes ago')).toBeOnTheScreen();
    });

    it('counts the unsynced changes after a failure', async () => {
        await renderAfterSyncingEdit({'PUT /rosters': createErrorHandler('timeout')});

        expect(screen.getByText('Couldn’t sync')).toBeOnTheScreen();
        expect(screen.getByText('1 change is only on this phone')).toBeOnTheScreen();
    });

    it('names the delay when the server limits requests', async () => {
        await renderAfterSyncingEdit({'PUT /rosters': createErrorHandler('rate_limited', 429, {retryAfterSeconds: 20})});

        expect(screen.getByText('Too many requests. Try again in 20 seconds.')).toBeOnTheScreen();
    });

    it('lists a refused record with the reason', async () => {
        await renderAfterSyncingEdit(rejectingHandlers);

        expect(within(screen.getByRole('button', {name: /Sky patrol/})).getByText(/up to 1,000 rosters/)).toBeOnTheScreen();
    });

    it('queues a refused record again', async () => {
        const {store, pressButton} = await renderAfterSyncingEdit(rejectingHandlers);

        await pressButton(/Sky patrol/);
        await pressButton('Try again');

        expect(selectRoster(store.getState(), 'roster-1').syncState).toBe('local');
    });

    it('restores the synced content when a refused change is discarded', async () => {
        const {store, pressButton} = await renderAfterSyncingEdit(rejectingHandlers);

        await pressButton(/Sky patrol/);
        await pressButton('Discard change');
        await pressButton('Discard change');

        expect(selectRoster(store.getState(), 'roster-1').content.name).toBe('Synced');
    });
});

describe('sync notices', () => {
    it('says that both versions of a conflict were kept', async () => {
        const conflictCopy = buildServerRecord({id: 'copy', content: {name: 'Night watch (conflict copy)'}});

        await renderAfterSyncingEdit({'PUT /rosters': ({body}) => ({...buildPushResponse(body), conflictCopy})});

        expect(within(screen.getByLabelText('Both versions were kept')).getByText(/“Night watch \(conflict copy\)”/)).toBeOnTheScreen();
    });

    it('prompts for the same address when the session expires', async () => {
        const {pressButton} = await renderAfterSyncingEdit({'PUT /rosters': refuseToken, 'POST /auth/refresh': refuseToken});

        await pressButton('Sign in');

        expect(screen.getByText(/send a 6-digit code to player@example.com/)).toBeOnTheScreen();
    });

    it('waits with the expiry prompt until the open dialog closes', async () => {
        const {store, pressButton} = await renderAccount();
        await pressButton('Edit display name');

        await act(async () => store.dispatch(sessionExpired()));
        expect(screen.queryByText('Sign in to keep syncing', {includeHiddenElements: true})).not.toBeOnTheScreen();
        await pressButton('Cancel');

        expect(screen.getByText('Sign in to keep syncing')).toBeOnTheScreen();
    });

    it('says that the account was deleted', async () => {
        await renderAfterSyncingEdit({'PUT /rosters': refuseToken, 'POST /auth/refresh': createErrorHandler('account_deleted', 401)});

        expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
    });
});

describe('settings', () => {
    afterEach(() => jest.restoreAllMocks());

    it('sets the theme', async () => {
        const {store, user} = await renderAccount();

        await user.press(screen.getByRole('tab', {name: 'Dark'}));

        expect(selectThemePreference(store.getState())).toBe('dark');
    });

    it.each([
        [1.15, 1],
        [1, 2],
    ])('steps the text size to %s when the system font scale is %s', async (expectedScale, fontScale) => {
        jest.spyOn(Dimensions, 'get').mockReturnValue({width: 390, height: 844, scale: 3, fontScale});
        const {store, pressButton} = await renderAccount();

        await pressButton('Increase Text size');

        expect(selectTextScale(store.getState())).toBe(expectedScale);
    });

    it.each([
        ['   ', 'Name required'],
        ['\u200b', 'Name required'],
        ['x'.repeat(31), 'Use 30 characters or fewer.'],
    ])('refuses the display name "%s"', async (name, expectedMessage) => {
        const {user, pressButton} = await renderAccount();
        await pressButton('Edit display name');

        await user.paste(screen.getByLabelText('Display name'), name);
        await pressButton('Save name');

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });
});

describe('signing in again after the session expired', () => {
    it('does not offer to change the email, which is fixed', async () => {
        const {store, pressButton} = await renderAccount({'POST /auth/request-code': () => ({expiresInSeconds: 600, resendAfterSeconds: 30})});
        await act(async () => store.dispatch(sessionExpired()));

        await pressButton('Sign in');
        await pressButton('Send code');

        expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();
        expect(screen.queryByRole('button', {name: 'Change email'})).not.toBeOnTheScreen();
    });
});

describe('sign-out', () => {
    it.each([
        ['2 changes aren’t synced', false],
        ['Sign out?', true],
    ])('asks "%s" after two edits when isOnline is %s', async (expectedTitle, isOnline) => {
        const {store, pressButton} = await renderAccount();
        await act(async () => {
            store.dispatch(setIsOnline(isOnline));
            await saveRosterName(store, 'roster-1', 'Sky patrol');
            await saveRosterName(store, 'roster-2', 'Night watch');
        });

        await pressButton('Sign out');

        expect(screen.getByRole('heading', {name: expectedTitle})).toBeOnTheScreen();
    });

    it('syncs from the warning after the last push failed', async () => {
        const putRoster = jest.fn(({body}) => buildPushResponse(body)).mockImplementationOnce(createErrorHandler('timeout'));
        const {store, pressButton} = await renderAccount({'PUT /rosters': putRoster});
        await act(() => saveRosterName(store, 'roster-1', 'Sky patrol'));
        await pressButton('Sign out');

        await pressButton('Sync now');

        expect(screen.getByRole('heading', {name: 'Sign out?'})).toBeOnTheScreen();
    });
});

describe('account deletion', () => {
    it.each([
        ['delet', true],
        [' delete ', false],
    ])('after typing "%s", leaves isSignedIn %s', async (text, isSignedIn) => {
        const {store, user, pressButton} = await renderAccount({'DELETE /account': () => undefined});
        await pressButton('Delete my account and data');

        await user.paste(screen.getByLabelText('Type “DELETE” to confirm'), text);
        await pressButton('Delete everything');

        expect(selectIsSignedIn(store.getState())).toBe(isSignedIn);
    });

    it('offers no Cancel once the request is sent', async () => {
        const {user, pressButton} = await renderAccount({'DELETE /account': createDeferredHandler().handleRequest});
        await pressButton('Delete my account and data');
        await user.paste(screen.getByLabelText('Type “DELETE” to confirm'), 'DELETE');

        await pressButton('Delete everything');

        expect(screen.getByRole('button', {name: 'Cancel'})).toBeDisabled();
    });
});
