import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createStylesHook} from 'app/theme/createStylesHook';
import {useTheme} from 'app/theme/ThemeProvider';
import {ANIMATION_DURATION_MS, RADIUS} from 'app/theme/tokens';

/** A bar filled to `value` of `maxValue`. It is decorative, so the text beside it must state the numbers. */
export function Meter({value, maxValue, color = 'accent', style}) {
    const {colors} = useTheme();
    const styles = useStyles();
    const percentage = maxValue > 0 ? Math.min(value / maxValue, 1) * 100 : 0;
    const widthStyle = useAnimatedStyle(() => ({width: withTiming(`${percentage}%`, {duration: ANIMATION_DURATION_MS})}));

    return (
        <View aria-hidden style={[styles.track, style]}>
            <Animated.View style={[styles.fill, {backgroundColor: colors[color]}, widthStyle]} />
        </View>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    track: {height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceRaised, overflow: 'hidden'},
    fill: {height: 6, borderRadius: RADIUS.pill},
}));
