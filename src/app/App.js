import {ErrorBoundary} from './components/ErrorBoundary';
import {AppNavigator} from './navigation/AppNavigator';
import {AppProviders} from './providers/AppProviders';
import {RootProviders} from './providers/RootProviders';
import {AccountOverlays} from './screens/account/AccountOverlays';
import {ErrorScreen} from './screens/startup/ErrorScreen';
import {LaunchScreen} from './screens/startup/LaunchScreen';
import {useStartup} from './useStartup';

/** @param {{services: import('./providers/ServicesContext').Services}} props */
export function App({services}) {
    const {status, store, retryStartup} = useStartup(services);

    return (
        <RootProviders>
            {status === 'loading' && <LaunchScreen />}
            {status === 'failed' && <ErrorScreen reason="startupError" onRetry={retryStartup} />}
            {status === 'ready' && (
                <ErrorBoundary onError={services.crashReporter.reportError} renderFallback={renderCrashScreen}>
                    <AppProviders services={services} store={store}>
                        <AppNavigator />
                        <AccountOverlays />
                    </AppProviders>
                </ErrorBoundary>
            )}
        </RootProviders>
    );
}

function renderCrashScreen(resetError) {
    return <ErrorScreen reason="crash" onRetry={resetError} />;
}
