import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {i18n} from 'app/i18n/i18n';
import {ThemeProvider} from 'app/theme/ThemeProvider';

/** The providers that work without stored data, so that the start-up and error screens have them too. */
export function RootProviders({children}) {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <I18nextProvider i18n={i18n}>
                    <ThemeProvider>{children}</ThemeProvider>
                </I18nextProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
