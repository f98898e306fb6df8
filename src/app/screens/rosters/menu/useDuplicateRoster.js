import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useShowToast} from 'app/providers/ToastProvider';
import {discardRosterDraft} from 'app/store/rosterDraftsSlice';
import {createRosterDraft} from 'app/store/rosterThunks';
import {appendNameSuffix} from 'core/roster/rosterContent';
import {getRosterTitle} from '../describeRoster';
import {useSaveRoster} from '../useSaveRoster';

/** Returns `duplicateRoster(workingCopy)`. The copy of a saved roster is saved, and the copy of a draft is a draft. */
export function useDuplicateRoster(onOpenRoster) {
    const {t} = useTranslation('rosters');
    const dispatch = useDispatch();
    const saveRoster = useSaveRoster();
    const showToast = useShowToast();

    return async function duplicateRoster({content, record}) {
        const name = appendNameSuffix(getRosterTitle(content, t), t('menu.copySuffix'));
        const copyId = dispatch(createRosterDraft({...content, name}));
        if (!record || (await saveRoster(copyId))) {
            showToast({message: t('menu.duplicated', {name}), action: {label: t('open'), onPress: () => onOpenRoster(copyId)}});
        } else {
            dispatch(discardRosterDraft(copyId));
        }
    };
}
