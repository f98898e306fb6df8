import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useShowToast} from 'app/providers/ToastProvider';
import {deleteRecord} from './recordThunks';

/** Returns a function of `{recordType, id}` that resolves with whether the deletion is on disk. It reports a failure in a toast. */
export function useDeleteRecord() {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const showToast = useShowToast();

    return useCallback(
        async (target) => {
            try {
                await dispatch(deleteRecord(target));
                return true;
            } catch {
                showToast({tone: 'error', message: t('status.storageFailed')});
                return false;
            }
        },
        [dispatch, showToast, t],
    );
}
