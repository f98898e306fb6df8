import {createContext, useContext, useMemo} from 'react';
import {useColorScheme, useWindowDimensions} from 'react-native';
import {createTheme} from './createTheme';

const ThemeContext = createContext(null);

/** The theme's `textScale` combines the app's setting with the system's font scale, so text, inline symbols and layout follow one number. */
export function ThemeProvider({themePreference = 'system', textScale = 1, children}) {
    const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const {fontScale} = useWindowDimensions();
    const colorScheme = themePreference === 'system' ? systemColorScheme : themePreference;
    const theme = useMemo(() => createTheme(colorScheme, textScale * fontScale), [colorScheme, textScale, fontScale]);

    return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
    return useContext(ThemeContext);
}
