import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useShowToast} from 'app/providers/ToastProvider';
import {hideAuthor, unhideAuthor} from 'app/store/moderationSlice';

/** Each returned function takes a display name, and shows a toast with Undo. */
export function useAuthorHiding() {
    const {t} = useTranslation('sharing');
    const dispatch = useDispatch();
    const showToast = useShowToast();

    function dispatchWithUndo(action, undoAction, message) {
        dispatch(action);
        showToast({message, action: {label: t('common:undo'), onPress: () => dispatch(undoAction)}});
    }

    return {
        hideAuthor: (name) => dispatchWithUndo(hideAuthor(name), unhideAuthor(name), t('hiddenAuthors.hidden', {name})),
        unhideAuthor: (name) => dispatchWithUndo(unhideAuthor(name), hideAuthor(name), t('hiddenAuthors.unhidden', {name})),
    };
}
