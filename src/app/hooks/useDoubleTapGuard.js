import inRange from 'lodash/inRange';
import {useCallback, useEffect, useRef} from 'react';

/** Android's double tap timeout. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * For a tap that puts another control under the finger. Returns `isSecondTap()`, which is true for DOUBLE_TAP_TIMEOUT_MS after `trigger`
 * changes to a truthy value. The timeout starts after the render, because a slow render delays the second tap's event too.
 */
export function useDoubleTapGuard(trigger) {
    const triggerTimeRef = useRef(0);

    useEffect(() => {
        if (trigger) {
            triggerTimeRef.current = Date.now();
        }
    }, [trigger]);

    return useCallback(() => inRange(Date.now() - triggerTimeRef.current, 0, DOUBLE_TAP_TIMEOUT_MS), []);
}
