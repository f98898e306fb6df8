import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {Button} from 'app/components/Button';
import {selectRosters} from 'app/store/recordSelectors';
import {selectIsSignedIn, selectUser} from 'app/store/sessionSlice';
import {useSaveRecord} from 'app/sync/useSaveRecord';
import {ROSTER} from 'core/sync/recordTypes';
import {buildUser} from 'test/builders/userData';
import {createFakeServices} from 'test/fakes/createFakeServices';
import {createFakeSyncApi} from 'test/fakes/createFakeSyncApi';
import {renderWithProviders} from 'test/renderWithProviders';
import {createErrorHandler, getRequests} from 'test/syncHelpers';
import {AccountOverlays} from '../AccountOverlays';

const CODE_LIFETIME_SECONDS = 600;

function buildSignInResult(isNewUser = false) {
    return {sessionToken: 'session', refreshToken: 'refresh', user: buildUser(), isNewUser};
}

function GuestEditor() {
    const saveRecord = useSaveRecord();
    const handleSave = () => saveRecord({recordType: ROSTER, id: 'roster-1', content: {name: 'Sky patrol'}, signInNotice: 'Your draft is kept.'});

    return (
        <>
            <Button label="Save" onPress={handleSave} />
            <AccountOverlays />
        </>
    );
}

async function renderEmailStep(handlers) {
    const api = createFakeSyncApi({
        'POST /auth/request-code': () => ({expiresInSeconds: CODE_LIFETIME_SECONDS, resendAfterSeconds: 30}),
        'POST /auth/verify': () => buildSignInResult(),
        ...handlers,
    });
    const {store, user} = await renderWithProviders(<GuestEditor />, {services: createFakeServices({api})});
    const pressButton = (name) => user.press(screen.getByRole('button', {name}));
    const enterCode = (code) => fireEventAsync.changeText(screen.getByLabelText('6-digit code'), code);

    async function submitEmail(email) {
        await user.paste(screen.getByLabelText('Email'), email);
        await pressButton('Send code');
    }

    await pressButton('Save');
    return {store, api, user, pressButton, submitEmail, enterCode};
}

async function renderCodeStep(handlers) {
    const signIn = await renderEmailStep(handlers);
    await signIn.submitEmail('player@example.com');
    return signIn;
}

describe('the email step', () => {
    it('shows the notice of the action that opened it', async () => {
        await renderEmailStep();

        expect(screen.getByText('Your draft is kept.')).toBeOnTheScreen();
    });

    it('sends the code to the trimmed, lowercase address', async () => {
        const {submitEmail} = await renderEmailStep();

        await submitEmail(" O'Player@Example.com ");

        expect(screen.getByText("o'player@example.com")).toBeOnTheScreen();
    });

    it("opens the server's privacy policy", async () => {
        Linking.openURL.mockResolvedValueOnce();
        const {user} = await renderEmailStep();

        await user.press(screen.getByRole('link', {name: 'Privacy policy'}));

        expect(Linking.openURL).toHaveBeenCalledWith('https://rollcall.test/privacy');
    });

    it('explains a malformed address', async () => {
        const {submitEmail} = await renderEmailStep();

        await submitEmail('player.example.com');

        expect(screen.getByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
    });

    it.each([
        ['Too many requests. Try again in 12 minutes.', createErrorHandler('rate_limited', 429, {retryAfterSeconds: 700})],
        ['We couldn’t send the email.', createErrorHandler('email_not_sent', 503)],
        ['Can’t reach the server. Check your connection.', createErrorHandler('unreachable')],
        ['Something went wrong. Try again in a moment.', createErrorHandler('internal_error', 500)],
    ])('shows "%s"', async (expectedMessage, handleRequest) => {
        await renderCodeStep({'POST /auth/request-code': handleRequest});

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });
});

describe('the code step', () => {
    it('completes the save that asked for sign-in', async () => {
        const {store, enterCode} = await renderCodeStep();

        await enterCode('123 456');

        expect(selectRosters(store.getState())).toMatchObject([{content: {name: 'Sky patrol'}}]);
    });

    it.each([
        ['That code isn’t right. You have 4 tries left.', createErrorHandler('wrong_code', 400, {remainingAttemptCount: 4})],
        ['That code isn’t right, and it was your last try. Send a new code.', createErrorHandler('wrong_code', 400, {remainingAttemptCount: 0})],
        ['Too many wrong tries locked this code. Send a new one.', createErrorHandler('too_many_attempts', 400)],
        ['The server took too long to answer.', createErrorHandler('timeout')],
    ])('shows "%s"', async (expectedMessage, handleRequest) => {
        const {enterCode} = await renderCodeStep({'POST /auth/verify': handleRequest});

        await enterCode('123456');

        expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    });

    it('says that a code has expired after its lifetime', async () => {
        const {enterCode} = await renderCodeStep({'POST /auth/verify': createErrorHandler('code_expired', 400)});
        jest.setSystemTime(Date.now() + CODE_LIFETIME_SECONDS * 1000);

        await enterCode('123456');

        expect(screen.getByText('That code has expired. Send a new one.')).toBeOnTheScreen();
    });

    it('says that an attempt whose response was lost has used the code', async () => {
        const verifyCode = jest.fn(createErrorHandler('code_expired', 400)).mockImplementationOnce(createErrorHandler('timeout'));
        const {enterCode, pressButton} = await renderCodeStep({'POST /auth/verify': verifyCode});
        await enterCode('123456');

        await pressButton(/Retry/);

        expect(screen.getByText('That code is already used, most likely by a try that lost its connection. Send a new one.')).toBeOnTheScreen();
    });

    it('clears a wrong code', async () => {
        const {enterCode} = await renderCodeStep({'POST /auth/verify': createErrorHandler('wrong_code', 400, {remainingAttemptCount: 4})});

        await enterCode('123456');

        expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
    });

    it('retries the same code after a timeout', async () => {
        const verifyCode = jest.fn(() => buildSignInResult()).mockImplementationOnce(createErrorHandler('timeout'));
        const {store, enterCode, pressButton} = await renderCodeStep({'POST /auth/verify': verifyCode});
        await enterCode('123456');

        await pressButton(/Retry/);

        expect(selectIsSignedIn(store.getState())).toBe(true);
    });

    it('sends a new code only after the countdown', async () => {
        const {api, pressButton} = await renderCodeStep();
        expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
        await act(() => jest.advanceTimersByTimeAsync(30000));

        await pressButton('Send a new code');

        expect(getRequests(api, 'POST /auth/request-code')).toHaveLength(2);
    });

    it('returns to the typed address on Change email', async () => {
        const {pressButton} = await renderCodeStep();

        await pressButton('Change email');

        expect(screen.getByLabelText('Email')).toHaveDisplayValue('player@example.com');
    });

    it.each([
        ['Check your email', 60],
        ['Sign in to Rollcall', CODE_LIFETIME_SECONDS],
    ])('reopens at "%s" after %i seconds', async (expectedTitle, elapsedSeconds) => {
        const {pressButton} = await renderCodeStep();
        await pressButton('Close');
        jest.setSystemTime(Date.now() + elapsedSeconds * 1000);

        await pressButton('Save');

        expect(screen.getByRole('heading', {name: expectedTitle})).toBeOnTheScreen();
    });
});

describe('the welcome step', () => {
    const handlers = {'POST /auth/verify': () => buildSignInResult(true), 'PATCH /account': ({body}) => buildUser(body)};

    it("saves a new user's display name", async () => {
        const {store, user, enterCode, pressButton} = await renderCodeStep(handlers);
        await enterCode('123456');

        await user.paste(screen.getByLabelText('Display name'), 'Night Owl');
        await pressButton('Save name');

        expect(selectUser(store.getState()).displayName).toBe('Night Owl');
    });

    it('completes the save when it is skipped', async () => {
        const {store, enterCode, pressButton} = await renderCodeStep(handlers);
        await enterCode('123456');

        await pressButton('Skip for now');

        expect(selectRosters(store.getState())).toHaveLength(1);
    });
});
