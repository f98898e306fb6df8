import {StyleSheet} from 'react-native';
import {useTheme} from './ThemeProvider';

/** Returns a hook that gives the style sheet of `getStyles(theme)`, built once a theme. */
export function createStylesHook(getStyles) {
    const stylesByTheme = new WeakMap();

    return function useStyles() {
        const theme = useTheme();
        if (!stylesByTheme.has(theme)) {
            stylesByTheme.set(theme, StyleSheet.create(getStyles(theme)));
        }
        return stylesByTheme.get(theme);
    };
}
