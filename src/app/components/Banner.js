import {StyleSheet, View} from 'react-native';
import {useTheme} from 'app/theme/ThemeProvider';
import {RADIUS, TOUCH_TARGET_SIZE} from 'app/theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A one-line notice in a Badge's `tone`. With `onPress` the whole banner is the control, and `actionLabel` or `trailingIcon` says so. */
export function Banner({message, tone = 'info', icon, actionLabel, trailingIcon, onPress, style, ...containerProps}) {
    const {getTintColor} = useTheme();
    const Container = onPress ? Touchable : View;

    return (
        <Container aria-live="polite" onPress={onPress} style={[styles.banner, {backgroundColor: getTintColor(tone)}, style]} {...containerProps}>
            {icon && <Icon icon={icon} color={tone} />}
            <Text variant="captionStrong" color={tone} maxScale={1.6} style={styles.message}>
                {message}
            </Text>
            {actionLabel && (
                <Text variant="captionStrong" color="link" maxScale={1.6}>
                    {actionLabel}
                </Text>
            )}
            {trailingIcon && <Icon icon={trailingIcon} size={18} color={tone} />}
        </Container>
    );
}

const styles = StyleSheet.create({
    banner: {
        minHeight: TOUCH_TARGET_SIZE,
        paddingHorizontal: 12,
        paddingVertical: 10,
        borderRadius: RADIUS.control,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
    },
    message: {flex: 1},
});
