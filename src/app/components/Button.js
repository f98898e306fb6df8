import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from 'app/theme/ThemeProvider';
import {RADIUS, TOUCH_TARGET_SIZE} from 'app/theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
    primary: {fillColor: 'accent', labelColor: 'onAccent'},
    secondary: {fillColor: 'surfaceRaised', labelColor: 'text'},
    destructive: {fillColor: 'error', labelColor: 'surface'},
    disabled: {fillColor: 'surfaceRaised', labelColor: 'textSecondary'},
};

/** `isCompact` is the size for a header. */
export function Button({label, icon, variant = 'primary', isCompact = false, isLoading = false, isDisabled = false, onPress, style, ...touchableProps}) {
    const {colors, iconScale} = useTheme();
    const {fillColor, labelColor} = VARIANTS[isDisabled ? 'disabled' : variant];

    return (
        <Touchable
            aria-label={label}
            aria-busy={isLoading}
            isDisabled={isDisabled}
            disabledStyle={null}
            onPress={isLoading ? undefined : onPress}
            style={[styles.button, isCompact && styles.compact, {backgroundColor: colors[fillColor]}, style]}
            {...touchableProps}>
            {isLoading && <ActivityIndicator color={colors[labelColor]} />}
            {!isLoading && icon && <Icon icon={icon} size={20 * iconScale} color={labelColor} />}
            <Text variant="button" color={labelColor} maxScale={isCompact ? 1.3 : undefined} style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: 48,
        paddingHorizontal: 16,
        paddingVertical: 8,
        borderRadius: RADIUS.control,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
    },
    compact: {minHeight: TOUCH_TARGET_SIZE, paddingVertical: 4},
    label: {flexShrink: 1, textAlign: 'center'},
});
