import {useNavigation, useNavigationState, useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {DOUBLE_TAP_TIMEOUT_MS} from 'app/hooks/useDoubleTapGuard';

/**
 * A native stack delivers touches to a screen from the start of its transition, so the second tap of a double tap would press
 * whatever a push or pop puts under the finger. This covers the screen for DOUBLE_TAP_TIMEOUT_MS after it reaches the top of its stack.
 */
export function DoubleTapBlocker() {
    const navigation = useNavigation();
    const route = useRoute();
    const isOnTop = useNavigationState(({routes, index}) => routes[index].key === route.key);
    const [isBlocking, setIsBlocking] = useState(() => navigation.getState().index > 0);

    useEffect(() => {
        if (!isOnTop) {
            setIsBlocking(true);
            return undefined;
        }
        const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
        return () => clearTimeout(timeoutId);
    }, [isOnTop]);

    // A back swipe pops the stack only as its transition ends, and the next touch is then intended.
    useEffect(() => navigation.addListener('transitionEnd', ({data}) => !data.closing && setIsBlocking(false)), [navigation]);

    return isOnTop && isBlocking && <View testID="double-tap-blocker" collapsable={false} style={StyleSheet.absoluteFill} />;
}
