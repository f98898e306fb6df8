import {useDispatch} from 'react-redux';
import {syncCatalog} from 'app/sync/syncCatalog';
import {syncUserData} from 'app/sync/syncThunks';

/** Returns a function that updates the catalog and, because rows show what is owned, the player's data. StatusBanner reports a failure. */
export function useRefreshCatalog() {
    const dispatch = useDispatch();
    return () => Promise.all([dispatch(syncCatalog()), dispatch(syncUserData())]);
}
