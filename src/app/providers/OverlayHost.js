import {PortalHost, PortalProvider} from '@gorhom/portal';
import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {OverlayCountContext} from './OverlayProvider';

export const OVERLAY_HOST_NAME = 'overlays';

/** Renders sheets and dialogs above the screens, and hides the screens from screen readers while one is open. */
export function OverlayHost({children}) {
    const overlayCount = useContext(OverlayCountContext);

    return (
        <PortalProvider shouldAddRootHost={false}>
            <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.screens}>
                {children}
            </View>
            <PortalHost name={OVERLAY_HOST_NAME} />
        </PortalProvider>
    );
}

const styles = StyleSheet.create({
    screens: {flex: 1},
});
