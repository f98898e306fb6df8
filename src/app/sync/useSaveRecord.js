import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useShowToast} from 'app/providers/ToastProvider';
import {RecordLimitError} from 'core/sync/RecordLimitError';
import {saveRecord} from './recordThunks';
import {requireSignIn} from './signInPromptThunks';

/**
 * Returns a function that takes the arguments of the `saveRecord` thunk and a `signInNotice`. It asks a guest to sign in first.
 * It resolves with the saved record, or with null if sign-in was cancelled or the save failed, which it reports in a toast.
 */
export function useSaveRecord() {
    const {t} = useTranslation('account');
    const dispatch = useDispatch();
    const showToast = useShowToast();

    return useCallback(
        async ({signInNotice, ...edit}) => {
            if (!(await dispatch(requireSignIn({notice: signInNotice})))) {
                return null;
            }
            try {
                return await dispatch(saveRecord(edit));
            } catch (error) {
                const message =
                    error instanceof RecordLimitError ? t(`recordLimit.${error.recordType}`, {limit: error.limit}) : t('common:status.storageFailed');
                showToast({tone: 'error', message});
                return null;
            }
        },
        [dispatch, showToast, t],
    );
}
