import {receiveCatalogUpdate, selectCatalogSnapshot} from 'app/store/catalogSlice';
import {selectCatalogSyncStatus, setCatalogSyncStatus} from 'app/store/statusSlice';
import {ApiError} from 'core/api/ApiError';
import {prefetchCatalogImages} from './prefetchCatalogImages';

/** Downloads the rows that changed since the stored version. It never rejects: a failure keeps the old data and sets the status to `failed`. */
export const syncCatalog =
    () =>
    async (dispatch, getState, {services}) => {
        if (selectCatalogSyncStatus(getState()) === 'syncing') {
            return;
        }
        dispatch(setCatalogSyncStatus('syncing'));
        try {
            const update = await fetchCatalogUpdate(services.api, selectCatalogSnapshot(getState()));
            if (update) {
                dispatch(receiveCatalogUpdate(update));
            }
            dispatch(prefetchCatalogImages());
            dispatch(setCatalogSyncStatus('idle'));
        } catch (error) {
            if (!(error instanceof ApiError)) {
                services.crashReporter.reportError(error);
            }
            dispatch(setCatalogSyncStatus('failed'));
        }
    };

/** Resolves with null when `snapshot` is current. */
async function fetchCatalogUpdate(api, snapshot) {
    if (!snapshot) {
        return api.request('GET', '/catalog', {params: {query: {since: 0}}});
    }
    const {versionToken} = await api.request('GET', '/catalog/version');
    if (versionToken === snapshot.versionToken) {
        return null;
    }
    return api.request('GET', '/catalog', {params: {query: {since: snapshot.version, versionToken: snapshot.versionToken}}});
}
