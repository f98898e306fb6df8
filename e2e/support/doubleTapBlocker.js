export function getDoubleTapBlocker(page) {
    return page.getByTestId('double-tap-blocker').first();
}

/** A screen ignores touches right after a push or pop. Locator actions and assertions wait for that to end, but `page.mouse` does not. */
export function waitUntilTouchable(page) {
    return getDoubleTapBlocker(page).waitFor({state: 'hidden'});
}
