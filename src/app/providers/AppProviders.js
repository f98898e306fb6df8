import {useEffect} from 'react';
import {Appearance} from 'react-native';
import {Provider as StoreProvider, useSelector} from 'react-redux';
import {selectTextScale, selectThemePreference} from 'app/store/settingsSlice';
import {ThemeProvider} from 'app/theme/ThemeProvider';
import {OverlayHost} from './OverlayHost';
import {OverlayProvider} from './OverlayProvider';
import {ServicesContext} from './ServicesContext';
import {ToastProvider} from './ToastProvider';

/** The providers that need the rehydrated store. */
export function AppProviders({services, store, children}) {
    return (
        <ServicesContext value={services}>
            <StoreProvider store={store}>
                <SettingsThemeProvider>
                    <OverlayProvider>
                        <ToastProvider>
                            <OverlayHost>{children}</OverlayHost>
                        </ToastProvider>
                    </OverlayProvider>
                </SettingsThemeProvider>
            </StoreProvider>
        </ServicesContext>
    );
}

function SettingsThemeProvider({children}) {
    const themePreference = useSelector(selectThemePreference);
    const textScale = useSelector(selectTextScale);

    // The system draws scroll indicators, text menus and the share sheet in this scheme.
    useEffect(() => {
        Appearance.setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference);
    }, [themePreference]);

    return (
        <ThemeProvider themePreference={themePreference} textScale={textScale}>
            {children}
        </ThemeProvider>
    );
}
