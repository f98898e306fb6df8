import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {requireSignIn} from './signInPromptThunks';

/** @returns {(options?: {notice: string}) => Promise<boolean>} */
export function useRequireSignIn() {
    const dispatch = useDispatch();
    return useCallback((options) => dispatch(requireSignIn(options)), [dispatch]);
}
