import {PortalHost, PortalProvider} from '@gorhom/portal';
import {createContext, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';

export const OVERLAY_HOST_NAME = 'overlays';

/** Holds `registerOverlay()`, which returns the function that unregisters the overlay. */
export const OverlayContext = createContext(null);

/** Holds the number of open sheets and dialogs. */
export const OverlayCountContext = createContext(0);

/** Hosts sheets and dialogs above the screens, and hides the screens from screen readers while one is open. */
export function OverlayProvider({children}) {
    const [overlayCount, setOverlayCount] = useState(0);

    const registerOverlay = useCallback(() => {
        setOverlayCount((count) => count + 1);
        return () => setOverlayCount((count) => count - 1);
    }, []);

    return (
        <OverlayContext value={registerOverlay}>
            <PortalProvider shouldAddRootHost={false}>
                <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.screens}>
                    <OverlayCountContext value={overlayCount}>{children}</OverlayCountContext>
                </View>
                <PortalHost name={OVERLAY_HOST_NAME} />
            </PortalProvider>
        </OverlayContext>
    );
}

const styles = StyleSheet.create({
    screens: {flex: 1},
});
