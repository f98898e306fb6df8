import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {isSameRosterContent} from 'core/roster/rosterContent';
import {Button} from 'app/components/Button';
import {Dialog} from 'app/components/Dialog';
import {TextButton} from 'app/components/TextButton';
import {discardRosterDraft, setRosterDraft} from 'app/store/rosterDraftsSlice';

/** Asks about the changes made since the editor opened or last saved. A draft that was kept earlier closes without a question. */
export function UnsavedChangesDialog({workingCopy, leaveGuard, onSave}) {
    const {t} = useTranslation('rosters');
    const dispatch = useDispatch();
    const {id, draft} = workingCopy;
    const {setIsEnabled, isLeavePending, cancelLeave, leave} = leaveGuard;

    const [initialDraft, setInitialDraft] = useState(draft);
    if (initialDraft && !draft) {
        setInitialDraft(undefined);
    }
    const hasChanges = Boolean(draft) && !(initialDraft && isSameRosterContent(draft.content, initialDraft.content));

    useEffect(() => {
        setIsEnabled(hasChanges);
        return () => setIsEnabled(false);
    }, [hasChanges, setIsEnabled]);

    async function saveAndLeave() {
        cancelLeave();
        if (await onSave()) {
            leave();
        }
    }

    function discardAndLeave() {
        leave();
        dispatch(initialDraft ? setRosterDraft(initialDraft) : discardRosterDraft(id));
    }

    return (
        <Dialog isOpen={isLeavePending} title={t('unsavedDialog.title')} message={t('unsavedDialog.message')} onClose={cancelLeave}>
            <Button label={t('editor.save')} onPress={saveAndLeave} />
            <Button variant="secondary" label={t('unsavedDialog.keep')} onPress={leave} />
            <TextButton color="error" label={t('unsavedDialog.discard')} onPress={discardAndLeave} />
        </Dialog>
    );
}
