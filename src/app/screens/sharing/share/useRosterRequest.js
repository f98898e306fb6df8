import noop from 'lodash/noop';
import {useDispatch} from 'react-redux';
import {useRequest} from 'app/hooks/useRequest';
import {requestRosterAction} from 'app/sync/recordThunks';
import {syncCatalog} from 'app/sync/syncCatalog';
import {syncUserData} from 'app/sync/syncThunks';

/** After these errors the server may still have applied the request, and a roster that the app shows as private may be public. */
const UNKNOWN_OUTCOME_CODES = ['timeout', 'unreachable'];

/** Tracks a request that changes a roster's visibility. It is sent by `sendRosterRequest({method, path, onSuccess})`. */
export function useRosterRequest(rosterId) {
    const dispatch = useDispatch();
    const {isPending, error, sendRequest} = useRequest();

    function handleError({code}) {
        if (UNKNOWN_OUTCOME_CODES.includes(code)) {
            dispatch(syncUserData());
        }
        // The app offers Publish for a valid roster only, so the server has a newer catalog.
        if (code === 'roster_invalid') {
            dispatch(syncCatalog());
        }
    }

    function sendRosterRequest({method, path, onSuccess = noop}) {
        return sendRequest(requestRosterAction(method, path, rosterId), {onSuccess, onError: handleError});
    }

    return {isPending, error, sendRosterRequest};
}
