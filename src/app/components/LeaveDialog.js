import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Dialog} from './Dialog';
import {TextButton} from './TextButton';

/**
 * While `hasChanges`, asks whether to save, keep or discard a draft before its editor closes.
 * `leaveGuard` comes from `useLeaveGuard`, and `onSave` resolves with a truthy value once the draft is saved.
 */
export function LeaveDialog({hasChanges, leaveGuard, onSave, onDiscard}) {
    const {t} = useTranslation();
    const {setIsEnabled, isLeavePending, cancelLeave, leave} = leaveGuard;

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
        onDiscard();
    }

    return (
        <Dialog isOpen={isLeavePending} title={t('leaveDialog.title')} message={t('leaveDialog.message')} onClose={cancelLeave}>
            <Button label={t('leaveDialog.save')} onPress={saveAndLeave} />
            <Button variant="secondary" label={t('leaveDialog.keep')} onPress={leave} />
            <TextButton color="error" label={t('leaveDialog.discard')} onPress={discardAndLeave} />
        </Dialog>
    );
}
