import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from 'app/theme/createStylesHook';
import {applyOpacity} from 'app/theme/createTheme';
import {ANIMATION_DURATION_MS, GAP, RADIUS} from 'app/theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {TextButton} from './TextButton';

const TONE_ICONS = {success: CircleCheck, error: CircleAlert, info: Info};

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 100;

/** Only the action takes touches, so a toast never blocks the row under it. */
export function Toast({message, tone = 'success', action, isAtTop, onDismiss}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const positionStyle = isAtTop ? {marginTop: insets.top + GAP} : {marginTop: 'auto', marginBottom: insets.bottom + BOTTOM_OFFSET};
    const progress = useSharedValue(0);
    const entranceStyle = useAnimatedStyle(() => ({opacity: progress.get(), transform: [{translateY: 16 * (1 - progress.get())}]}));

    useEffect(() => {
        progress.set(withTiming(1, {duration: ANIMATION_DURATION_MS}));
    }, [progress]);

    function handleActionPress() {
        onDismiss();
        action.onPress();
    }

    return (
        <Animated.View style={[styles.toast, positionStyle, entranceStyle]}>
            <View role="alert" style={styles.content}>
                <Icon icon={TONE_ICONS[tone]} color={tone} />
                <Text variant="bodyStrong" maxScale={1.5} style={styles.message}>
                    {message}
                </Text>
            </View>
            {action && <TextButton label={action.label} onPress={handleActionPress} />}
        </Animated.View>
    );
}

const useStyles = createStylesHook(({colors, isDark}) => ({
    toast: {
        width: '100%',
        maxWidth: 480,
        paddingHorizontal: 14,
        borderRadius: RADIUS.panel,
        borderWidth: 1,
        // Stronger than a panel's border, or a toast over a list looks like one of its rows.
        borderColor: applyOpacity(colors.textSecondary, 0.6),
        backgroundColor: isDark ? colors.surfaceRaised : colors.surface,
        boxShadow: `0 6px 24px ${applyOpacity(colors.scrim, isDark ? 0.6 : 0.25)}`,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        pointerEvents: 'box-none',
    },
    content: {flex: 1, paddingVertical: 14, flexDirection: 'row', alignItems: 'center', gap: 10, pointerEvents: 'none'},
    message: {flex: 1},
}));
