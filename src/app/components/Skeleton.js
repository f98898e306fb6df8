import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {useAnimatedStyle, useSharedValue, withRepeat, withTiming} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

/** Pulses the SkeletonBlocks inside it, and is announced as loading. */
export function Skeleton({style, children}) {
    const {t} = useTranslation();
    const opacity = useSharedValue(1);
    const opacityStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.55, {duration: PULSE_DURATION_MS}), -1, true));
    }, [opacity]);

    return (
        <Animated.View accessible role="progressbar" aria-label={t('loading')} style={[style, opacityStyle]}>
            {children}
        </Animated.View>
    );
}
