import {Text as NativeText} from 'react-native';
import {useTheme} from 'app/theme/ThemeProvider';

/** `variant` is a key of TEXT_VARIANTS and `color` the name of a color token. The theme has already applied the system's font scale. */
export function Text({variant = 'body', color = 'text', maxScale, style, ...textProps}) {
    const theme = useTheme();
    // Unlike View, React Native's Text ignores `aria-live`.
    return (
        <NativeText
            allowFontScaling={false}
            accessibilityLiveRegion={textProps['aria-live']}
            style={[theme.getTextStyle(variant, maxScale), {color: theme.colors[color]}, style]}
            {...textProps}
        />
    );
}
