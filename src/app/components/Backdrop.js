import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useDoubleTapGuard} from 'app/hooks/useDoubleTapGuard';
import {useTheme} from 'app/theme/ThemeProvider';
import {ANIMATION_DURATION_MS} from 'app/theme/tokens';

const BACKDROP_OPACITY = 0.62;

/** Dims what lies behind an overlay. A tap on it calls `onPress`, unless it completes a double tap on the control that opened the overlay. */
export function Backdrop({isVisible = true, onPress}) {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const isSecondTap = useDoubleTapGuard(isVisible);
    const opacity = useSharedValue(0);
    const opacityStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

    useEffect(() => {
        opacity.set(withTiming(isVisible ? BACKDROP_OPACITY : 0, {duration: ANIMATION_DURATION_MS}));
    }, [isVisible, opacity]);

    function handlePress() {
        if (!isSecondTap()) {
            onPress();
        }
    }

    return (
        <Animated.View style={[StyleSheet.absoluteFill, {backgroundColor: colors.scrim}, opacityStyle]}>
            <Pressable role="button" aria-label={t('close')} onPress={handlePress} style={StyleSheet.absoluteFill} />
        </Animated.View>
    );
}
