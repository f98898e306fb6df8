import {createContext, useCallback, useState} from 'react';

/** Holds `registerOverlay()`, which returns the function that unregisters the overlay. */
export const OverlayContext = createContext(null);

/** Holds the number of open sheets and dialogs. */
export const OverlayCountContext = createContext(0);

export function OverlayProvider({children}) {
    const [overlayCount, setOverlayCount] = useState(0);

    const registerOverlay = useCallback(() => {
        setOverlayCount((count) => count + 1);
        return () => setOverlayCount((count) => count - 1);
    }, []);

    return (
        <OverlayContext value={registerOverlay}>
            <OverlayCountContext value={overlayCount}>{children}</OverlayCountContext>
        </OverlayContext>
    );
}
