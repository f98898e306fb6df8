import inRange from 'lodash/inRange';
import {useState} from 'react';

/** Android's double tap timeout. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

function createDoubleTapGuard() {
    let lastTapTime = 0;

    return {
        recordTap() {
            lastTapTime = Date.now();
        },
        isSecondTap: () => inRange(Date.now() - lastTapTime, 0, DOUBLE_TAP_TIMEOUT_MS),
    };
}

/** For a tap that puts another control under the finger. `isSecondTap()` is true for DOUBLE_TAP_TIMEOUT_MS after `recordTap()`. */
export function useDoubleTapGuard() {
    const [doubleTapGuard] = useState(createDoubleTapGuard);
    return doubleTapGuard;
}
