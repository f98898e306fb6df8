import {useCallback, useEffect, useState} from 'react';
import {createAppStore} from './store/createAppStore';
import {startSharedRosterRefresh} from './store/sharedRostersApi';
import {startCatalogSync} from './sync/startCatalogSync';
import {startUserDataSync} from './sync/startUserDataSync';

/** Loads the store from storage, then keeps it in sync. `status` is `loading`, `ready` or `failed`. */
export function useStartup(services) {
    const [{status, store}, setStartup] = useState({status: 'loading'});

    const loadStore = useCallback(async () => {
        setStartup({status: 'loading'});
        try {
            setStartup({status: 'ready', store: await createAppStore(services)});
        } catch (error) {
            services.crashReporter.reportError(error);
            setStartup({status: 'failed'});
        }
    }, [services]);

    useEffect(() => {
        loadStore();
    }, [loadStore]);

    useEffect(() => store?.dispatch(startCatalogSync()), [store]);
    useEffect(() => store?.dispatch(startUserDataSync()), [store]);
    useEffect(() => store?.dispatch(startSharedRosterRefresh()), [store]);

    return {status, store, retryStartup: loadStore};
}
