import {useDispatch} from 'react-redux';
import {useRefreshControl} from 'app/hooks/useRefreshControl';
import {syncCatalog} from './syncCatalog';
import {refreshUserData} from './syncThunks';

/** Returns the `refreshControl` of a list that shows both the catalog and the player's data. */
export function useSyncRefreshControl() {
    const dispatch = useDispatch();
    return useRefreshControl(() => Promise.all([dispatch(refreshUserData()), dispatch(syncCatalog())]));
}
