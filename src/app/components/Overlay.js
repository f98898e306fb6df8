import {Portal} from '@gorhom/portal';
import {useContext, useEffect, useId} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useBackHandler} from 'app/hooks/useBackHandler';
import {useScreenBlurHandler} from 'app/hooks/useScreenBlurHandler';
import {OVERLAY_HOST_NAME} from 'app/providers/OverlayHost';
import {OverlayContext} from 'app/providers/OverlayProvider';

/**
 * The modal layer of a Sheet or Dialog. While `isActive`, Android's back button and the screen reader's escape gesture call `onClose`.
 *
 * Its children render in OverlayHost, one commit after their owner. They see no context that a screen provides,
 * and a text input must keep its value in a component inside the overlay.
 */
export function Overlay({label, isActive = true, onClose, children}) {
    const registerOverlay = useContext(OverlayContext);
    // The host renders its portals without keys, so an overlay would remount when one below it closes.
    const key = useId();

    useEffect(() => (isActive ? registerOverlay() : undefined), [isActive, registerOverlay]);
    useEffect(() => Keyboard.dismiss(), []);
    useBackHandler(isActive, onClose);
    // An incoming link opens a screen at any time, and the overlay would cover it.
    useScreenBlurHandler(() => isActive && onClose());

    return (
        <Portal hostName={OVERLAY_HOST_NAME}>
            <View
                key={key}
                role="dialog"
                aria-label={label}
                aria-modal={isActive}
                accessibilityViewIsModal={isActive}
                aria-hidden={!isActive}
                onAccessibilityEscape={onClose}
                style={[styles.layer, !isActive && styles.inactive]}>
                {children}
            </View>
        </Portal>
    );
}

const styles = StyleSheet.create({
    layer: {position: 'absolute', inset: 0, overflow: 'hidden'},
    inactive: {pointerEvents: 'none'},
});
