import uniqueId from 'lodash/uniqueId';
import {createContext, useCallback, useContext, useEffect, useState} from 'react';
import {AccessibilityInfo, KeyboardAvoidingView, StyleSheet} from 'react-native';
import {Toast} from 'app/components/Toast';
import {SCREEN_MARGIN} from 'app/theme/tokens';
import {OverlayCountContext} from './OverlayProvider';

const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 7000;

const ToastContext = createContext(null);

export function ToastProvider({children}) {
    const [toast, setToast] = useState(null);
    // A sheet or dialog has its buttons where a toast usually appears.
    const isAtTop = useContext(OverlayCountContext) > 0;

    const showToast = useCallback((content) => {
        AccessibilityInfo.announceForAccessibility(content.message);
        const id = uniqueId();
        setToast({id, content});
        return () => setToast((currentToast) => (currentToast?.id === id ? null : currentToast));
    }, []);

    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        const timeoutId = setTimeout(() => setToast(null), toast.content.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [toast]);

    // The layer stays mounted, because a KeyboardAvoidingView ignores a keyboard that opened before it mounted.
    return (
        <ToastContext value={showToast}>
            {children}
            <KeyboardAvoidingView behavior="padding" style={styles.layer}>
                {toast && <Toast key={toast.id} {...toast.content} isAtTop={isAtTop} onDismiss={() => setToast(null)} />}
            </KeyboardAvoidingView>
        </ToastContext>
    );
}

/**
 * Returns `showToast(content)`, whose result is a function that hides that toast.
 * @returns {(content: {message: string, tone?: 'success'|'error'|'info', action?: {label: string, onPress: Function}}) => Function}
 */
export function useShowToast() {
    return useContext(ToastContext);
}

const styles = StyleSheet.create({
    layer: {position: 'absolute', inset: 0, paddingHorizontal: SCREEN_MARGIN, alignItems: 'center', pointerEvents: 'box-none'},
});
