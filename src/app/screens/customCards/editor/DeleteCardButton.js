import Trash from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {ConfirmDialog} from 'app/components/ConfirmDialog';
import {IconButton} from 'app/components/IconButton';
import {useShowToast} from 'app/providers/ToastProvider';
import {discardCustomCardDraft, selectCustomCardDraftsById} from 'app/store/customCardDraftsSlice';
import {selectCustomCardRosterNames} from 'app/store/customCardSelectors';
import {selectCustomCard} from 'app/store/recordSelectors';
import {useDeleteRecord} from 'app/sync/useDeleteRecord';
import {CUSTOM_CARD} from 'core/sync/recordTypes';
import {getPreviewName} from '../previewContent';

const MAX_NAMED_ROSTER_COUNT = 10;

function describeUsage(rosterNames, t) {
    if (rosterNames.length === 0) {
        return t('delete.unused');
    }
    const names = rosterNames.slice(0, MAX_NAMED_ROSTER_COUNT).map((name) => t('delete.rosterName', {name: name || t('rosters:untitled')}));
    const otherCount = rosterNames.length - names.length;
    const nameList = otherCount > 0 ? t('delete.namesAndMore', {names: names.join(', '), otherCount}) : names.join(', ');
    return t('delete.used', {count: rosterNames.length, names: nameList});
}

/** Deletes a card with its draft, or a draft that was never saved. Renders nothing once neither exists. */
export function DeleteCardButton({customCardId, onDeleted}) {
    const {t} = useTranslation('customCards');
    const dispatch = useDispatch();
    const deleteRecord = useDeleteRecord();
    const showToast = useShowToast();
    const record = useSelector((state) => selectCustomCard(state, customCardId));
    const draft = useSelector((state) => selectCustomCardDraftsById(state)[customCardId]);
    const rosterNames = useSelector((state) => selectCustomCardRosterNames(state, customCardId), shallowEqual);
    const [isConfirming, setIsConfirming] = useState(false);

    if (!record && !draft) {
        return null;
    }
    const name = getPreviewName((record ?? draft).content.name, t);

    async function deleteCard() {
        setIsConfirming(false);
        if (!record || (await deleteRecord({recordType: CUSTOM_CARD, id: customCardId}))) {
            dispatch(discardCustomCardDraft(customCardId));
            showToast({message: t('delete.deleted', {name})});
            onDeleted();
        }
    }

    return (
        <>
            <IconButton icon={Trash} label={t('delete.button')} onPress={() => setIsConfirming(true)} />
            <ConfirmDialog
                isOpen={isConfirming}
                title={t('delete.title', {name})}
                message={describeUsage(rosterNames, t)}
                confirmLabel={t('delete.confirm')}
                onConfirm={deleteCard}
                onCancel={() => setIsConfirming(false)}
            />
        </>
    );
}
