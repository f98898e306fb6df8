import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'app/components/Button';
import {useShowToast} from 'app/providers/ToastProvider';
import {selectRoster} from 'app/store/recordSelectors';
import {saveRosterCopy} from 'app/store/saveRosterCopy';
import {useRequireSignIn} from 'app/sync/useRequireSignIn';
import {RecordLimitError} from 'core/sync/RecordLimitError';

/** "Copy to my rosters". A guest signs in first. Once the copy exists, the button opens it. */
export function CopyRosterButton({sharedRoster, onOpenRoster}) {
    const {t} = useTranslation('sharing');
    const dispatch = useDispatch();
    const requireSignIn = useRequireSignIn();
    const showToast = useShowToast();
    const [isSaving, setIsSaving] = useState(false);
    const [copyId, setCopyId] = useState(null);
    const hasCopy = useSelector((state) => Boolean(selectRoster(state, copyId)));

    async function copyRoster() {
        try {
            const record = await dispatch(saveRosterCopy(sharedRoster));
            setCopyId(record.id);
            showToast({message: t('copy.done', {count: sharedRoster.customCards.length})});
        } catch (error) {
            const message = error instanceof RecordLimitError ? t(`copy.limit.${error.recordType}`, {limit: error.limit}) : t('common:status.storageFailed');
            showToast({tone: 'error', message});
        }
    }

    async function handleCopyPress() {
        // React renders an update made before the first await ahead of the next tap.
        setIsSaving(true);
        if (await requireSignIn({notice: t('copy.signInNotice', {name: sharedRoster.content.name})})) {
            await copyRoster();
        }
        setIsSaving(false);
    }

    if (hasCopy) {
        return <Button variant="secondary" icon={PencilLine} label={t('copy.open')} onPress={() => onOpenRoster(copyId)} />;
    }
    return <Button icon={Copy} label={t('copy.action')} isLoading={isSaving} isDisabled={isSaving} onPress={handleCopyPress} />;
}
