import {useEffect, useEffectEvent, useRef} from 'react';
import {useIsScreenFocused} from 'app/providers/ScreenFocusContext';

/** Calls `onBlur` when another screen covers the caller's. */
export function useScreenBlurHandler(onBlur) {
    const isFocused = useIsScreenFocused();
    const wasFocusedRef = useRef(isFocused);
    const handleBlur = useEffectEvent(onBlur);

    useEffect(() => {
        if (wasFocusedRef.current && !isFocused) {
            handleBlur();
        }
        wasFocusedRef.current = isFocused;
    }, [isFocused]);
}
