import {useEffect, useReducer} from 'react';

/** Returns the time in epoch milliseconds, and re-renders the component every `intervalMs`. */
export function useCurrentTime(intervalMs) {
    const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);

    useEffect(() => {
        const intervalId = setInterval(forceRender, intervalMs);
        return () => clearInterval(intervalId);
    }, [intervalMs]);

    return Date.now();
}
