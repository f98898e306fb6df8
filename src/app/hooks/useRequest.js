import {useRef, useState} from 'react';
import {useDispatch, useStore} from 'react-redux';
import {useServices} from 'app/providers/ServicesContext';
import {selectIsOnline} from 'app/store/statusSlice';
import {ApiError} from 'core/api/ApiError';

/**
 * Tracks a form's API call. `sendRequest(thunk, {onSuccess, onError})` does nothing while another call is pending.
 * `error` is `{code, details}`, with an ApiError's code, `offline` or `unexpected`.
 */
export function useRequest() {
    const dispatch = useDispatch();
    const store = useStore();
    const {crashReporter} = useServices();
    const [{isPending, error}, setStatus] = useState({isPending: false, error: null});
    const isPendingRef = useRef(false);

    function classifyError(cause) {
        if (!(cause instanceof ApiError)) {
            crashReporter.reportError(cause);
            return {code: 'unexpected'};
        }
        const isOffline = cause.code === 'unreachable' && !selectIsOnline(store.getState());
        return {code: isOffline ? 'offline' : cause.code, details: cause.details};
    }

    async function sendRequest(thunk, {onSuccess, onError}) {
        if (isPendingRef.current) {
            return;
        }
        isPendingRef.current = true;
        setStatus({isPending: true, error: null});
        try {
            const result = await dispatch(thunk);
            setStatus({isPending: false, error: null});
            onSuccess(result);
        } catch (cause) {
            setStatus({isPending: false, error: classifyError(cause)});
            onError?.(cause);
        } finally {
            isPendingRef.current = false;
        }
    }

    return {isPending, error, sendRequest, clearError: () => setStatus((status) => ({...status, error: null}))};
}
