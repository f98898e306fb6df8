import noop from 'lodash/noop';
import {selectIsOnline, setIsOnline} from 'app/store/statusSlice';
import {syncCatalog} from './syncCatalog';

/** Tracks connectivity, and syncs the catalog now, on foreground and on reconnect. Returns the function that stops it. */
export const startCatalogSync =
    () =>
    (dispatch, getState, {services, flushStorage}) => {
        const unsubscribeFromNetwork = services.network.subscribe((isOnline) => {
            const hasReconnected = isOnline && !selectIsOnline(getState());
            dispatch(setIsOnline(isOnline));
            if (hasReconnected) {
                dispatch(syncCatalog());
            }
        });
        const unsubscribeFromLifecycle = services.appLifecycle.subscribe((isActive) => {
            if (isActive) {
                // The player may have freed space since a write failed. StatusBanner reports a further failure.
                flushStorage().catch(noop);
                dispatch(syncCatalog());
            }
        });
        dispatch(syncCatalog());

        return () => {
            unsubscribeFromNetwork();
            unsubscribeFromLifecycle();
        };
    };
