import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'app/components/Banner';
import {ConfirmDialog} from 'app/components/ConfirmDialog';
import {discardCustomCardDraft} from 'app/store/customCardDraftsSlice';
import {selectCustomCard} from 'app/store/recordSelectors';

/** Says that the server refused a saved card, or that the form shows a kept draft instead of the saved card. */
export function EditorNotices({customCardId, hasRestoredChanges, onDraftDiscarded}) {
    const {t} = useTranslation('customCards');
    const dispatch = useDispatch();
    const record = useSelector((state) => selectCustomCard(state, customCardId));
    const [isConfirming, setIsConfirming] = useState(false);

    function discardDraft() {
        setIsConfirming(false);
        dispatch(discardCustomCardDraft(customCardId));
        onDraftDiscarded();
    }

    return (
        <>
            {record?.syncState === 'conflict' && <Banner tone="error" icon={CloudAlert} message={t('editor.rejected')} />}
            {record && hasRestoredChanges && (
                <Banner icon={PencilLine} message={t('draft.notice')} actionLabel={t('draft.discard')} onPress={() => setIsConfirming(true)} />
            )}
            <ConfirmDialog
                isOpen={isConfirming}
                title={t('draft.discardTitle')}
                message={t('draft.discardMessage')}
                confirmLabel={t('common:leaveDialog.discard')}
                onConfirm={discardDraft}
                onCancel={() => setIsConfirming(false)}
            />
        </>
    );
}
