import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {ConfirmDialog} from 'app/components/ConfirmDialog';
import {useShowToast} from 'app/providers/ToastProvider';
import {discardRosterDraft} from 'app/store/rosterDraftsSlice';

/** Asks before it discards the draft of the saved roster `record`. */
export function RevertRosterDialog({record, isOpen, onClose}) {
    const {t} = useTranslation('rosters');
    const dispatch = useDispatch();
    const showToast = useShowToast();

    function revertRoster() {
        onClose();
        dispatch(discardRosterDraft(record.id));
        showToast({message: t('menu.reverted')});
    }

    return (
        <ConfirmDialog
            isOpen={isOpen}
            title={t('menu.revertTitle')}
            message={t('menu.revertMessage', {name: record.content.name})}
            confirmLabel={t('menu.revert')}
            onConfirm={revertRoster}
            onCancel={onClose}
        />
    );
}
