import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createStylesHook} from 'app/theme/createStylesHook';
import {ANIMATION_DURATION_MS, RADIUS, TOUCH_TARGET_SIZE} from 'app/theme/tokens';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** `options` is an array of `{value, label}`. `label` names the group for screen readers. */
export function SegmentedControl({label, options, value, onChange, style}) {
    const styles = useStyles();
    const segmentPercentage = 100 / options.length;
    const offsetPercentage = segmentPercentage * options.findIndex((option) => option.value === value);
    const offsetStyle = useAnimatedStyle(() => ({left: withTiming(`${offsetPercentage}%`, {duration: ANIMATION_DURATION_MS})}));

    return (
        <View role="tablist" aria-label={label} style={[styles.track, style]}>
            <Animated.View style={[styles.thumbFrame, {width: `${segmentPercentage}%`}, offsetStyle]}>
                <View style={styles.thumb} />
            </Animated.View>
            {options.map((option) => (
                <Touchable key={option.value} role="tab" aria-selected={option.value === value} onPress={() => onChange(option.value)} style={styles.segment}>
                    <Text variant="bodyStrong" color={option.value === value ? 'onAccent' : 'textSecondary'} maxScale={1.25} style={styles.label}>
                        {option.label}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    track: {flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: colors.surfaceRaised},
    thumbFrame: {position: 'absolute', top: 0, bottom: 0, padding: 3},
    thumb: {flex: 1, borderRadius: RADIUS.control - 3, backgroundColor: colors.accent},
    segment: {flex: 1, minHeight: TOUCH_TARGET_SIZE, padding: 4, justifyContent: 'center'},
    label: {textAlign: 'center'},
}));
