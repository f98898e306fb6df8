import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useShowToast} from 'app/providers/ToastProvider';
import {selectResolvedRoster} from 'app/store/rosterSelectors';
import {selectIsOnline} from 'app/store/statusSlice';
import {useSaveRoster} from './useSaveRoster';

/** Returns `submitRoster(rosterId)`: the `saveRoster` of `useSaveRoster`, followed by a toast that confirms the save. */
export function useSubmitRoster() {
    const {t} = useTranslation('rosters');
    const {getState} = useStore();
    const saveRoster = useSaveRoster();
    const showToast = useShowToast();

    return async function submitRoster(rosterId) {
        const record = await saveRoster(rosterId);
        if (record?.visibility === 'public' && selectResolvedRoster(getState(), record.content).status !== 'valid') {
            showToast({tone: 'info', message: t('editor.savedHidden')});
        } else if (record) {
            showToast({message: t(selectIsOnline(getState()) ? 'editor.saved' : 'editor.savedOffline')});
        }
        return record;
    };
}
