import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. The handler that was enabled last wins. */
export function useBackHandler(isEnabled, onBack) {
    const handleBackPress = useEffectEvent(() => {
        onBack();
        return true;
    });

    useEffect(() => {
        if (!isEnabled || Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
        return () => subscription.remove();
    }, [isEnabled]);
}
