import {expect} from '@playwright/test';
import {getDoubleTapBlocker, waitUntilTouchable} from './doubleTapBlocker';
import {trackStorageWrites, waitForStorageWrites} from './storageWrites';

const EXPECTED_CONSOLE_MESSAGES = [
    // The browser logs every blocked request and error status.
    /^Failed to load resource/,
    /^Cache\.add\(\) failed/,
    // react-native-web deprecates props that React Native and its libraries use.
    /^props\.pointerEvents is deprecated/,
    /^"(textS|s)hadow\*" style props are deprecated/,
    // The bottom sheet's browser build looks its scroll view up once more after it unmounts.
    /^could not find scrollable ref/,
    // FlashList's sticky headers ask for the native animation driver, which a browser lacks.
    /^Animated: `useNativeDriver` is not supported/,
];

/** Wraps a page as one phone with the app installed. */
export async function createDevice(page, {previewUrl, apiUrl, fontScale, safeAreaInsets}) {
    const consoleProblems = collectConsoleProblems(page);
    const tabBar = page.getByRole('tablist', {name: 'Rollcall'});

    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets: safeAreaInsets});
    await session.send('Page.setFontSizes', {fontSizes: {standard: 16 * fontScale}});

    // An installed app starts without a connection, so "offline" blocks the API alone. A cookie carries the state across restarts.
    await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', {get: () => !document.cookie.includes('network=offline')}));

    await trackStorageWrites(page);
    await page.addLocatorHandler(getDoubleTapBlocker(page), () => waitUntilTouchable(page));

    async function setNetworkState(state) {
        await page.context().addCookies([{name: 'network', value: state, url: previewUrl}]);
        await page.evaluate((eventType) => window.dispatchEvent(new Event(eventType)), state);
    }

    return {
        page,
        consoleProblems,

        /** Starts the app, or kills and restarts it. */
        async launch() {
            await waitForStorageWrites(page);
            await page.goto(previewUrl);
            await expect(tabBar).toBeVisible();
        },

        /** Starts the app from a link, such as a roster's share link. */
        async openLink(url) {
            await waitForStorageWrites(page);
            await page.goto(`${previewUrl}${new URL(url).pathname}`);
        },

        openTab: (name) => tabBar.getByRole('tab', {name}).click(),

        goBack: () => page.getByRole('button', {name: 'Back', exact: true}).click(),

        async goOffline() {
            await page.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'));
            await setNetworkState('offline');
        },

        async goOnline() {
            await page.unroute(`${apiUrl}/**`);
            await setNetworkState('online');
        },

        returnToForeground: () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),

        readClipboard: () => page.evaluate(() => navigator.clipboard.readText()),

        /** Covered screens stay mounted, so this matches visible text only. */
        getText: (text, options) => page.getByText(text, options).filter({visible: true}),

        getButton: (name, options) => page.getByRole('button', {name, ...options}),
    };
}

function collectConsoleProblems(page) {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !EXPECTED_CONSOLE_MESSAGES.some((pattern) => pattern.test(message.text()))) {
            problems.push(message.text());
        }
    });
    return problems;
}
