import {View} from 'react-native';
import {createStylesHook} from 'app/theme/createStylesHook';
import {applyOpacity} from 'app/theme/createTheme';
import {useTheme} from 'app/theme/ThemeProvider';
import {RADIUS, TOUCH_TARGET_SIZE} from 'app/theme/tokens';
import {ColorDot} from './ColorDot';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A pill inside a 44-point target, so a wrapping row of chips needs a column gap only. Without `onPress` it is plain text. */
export function Chip({label, icon, trailingIcon, dotColor, isSelected = false, isOnArt = false, onPress, style, ...touchableProps}) {
    const styles = useStyles();
    const iconSize = 16 * useTheme().iconScale;
    const Container = onPress ? Touchable : View;
    const unselectedColor = isOnArt ? 'onArt' : 'text';
    const color = isSelected ? 'onAccent' : unselectedColor;

    return (
        <Container onPress={onPress} style={[styles.target, style]} {...touchableProps}>
            <View style={[styles.pill, isOnArt && styles.onArt, isSelected && styles.selected]}>
                {dotColor && <ColorDot color={dotColor} />}
                {icon && <Icon icon={icon} size={iconSize} color={color} />}
                {label !== undefined && (
                    <Text variant="captionStrong" color={color} style={styles.label}>
                        {label}
                    </Text>
                )}
                {trailingIcon && <Icon icon={trailingIcon} size={iconSize} color={color} />}
            </View>
        </Container>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    target: {minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, maxWidth: '100%', paddingVertical: 4, justifyContent: 'center'},
    pill: {
        minHeight: 34,
        paddingHorizontal: 12,
        paddingVertical: 4,
        borderRadius: RADIUS.sheet,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        backgroundColor: colors.surfaceRaised,
    },
    // The dark fill keeps the label readable where a chip overlaps a bright image.
    onArt: {minHeight: 28, borderWidth: 1, borderColor: applyOpacity(colors.onArt, 0.28), backgroundColor: applyOpacity(colors.artShade, 0.92)},
    selected: {backgroundColor: colors.accent},
    label: {flexShrink: 1},
}));
