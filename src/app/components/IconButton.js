import {View} from 'react-native';
import {createStylesHook} from 'app/theme/createStylesHook';
import {applyOpacity} from 'app/theme/createTheme';
import {RADIUS, TOUCH_TARGET_SIZE} from 'app/theme/tokens';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const ICON_COLORS = {plain: 'text', raised: 'text', accent: 'onAccent', onArt: 'onArt'};

/** `variant` is `plain`, `raised`, `accent` or `onArt`. */
export function IconButton({icon, label, variant = 'plain', color = ICON_COLORS[variant], iconSize = 21, iconProps, style, ...touchableProps}) {
    const styles = useStyles();

    return (
        <Touchable aria-label={label} style={[styles.target, style]} {...touchableProps}>
            <View style={[styles.circle, styles[variant]]}>
                <Icon icon={icon} size={iconSize} color={color} {...iconProps} />
            </View>
        </Touchable>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    target: {width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, padding: 2},
    circle: {flex: 1, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center'},
    raised: {backgroundColor: colors.surfaceRaised},
    accent: {backgroundColor: colors.accent},
    onArt: {backgroundColor: applyOpacity(colors.artShade, 0.5)},
}));
