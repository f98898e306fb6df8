import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from 'app/components/Button';
import {Dialog} from 'app/components/Dialog';
import {TextButton} from 'app/components/TextButton';
import {useRequest} from 'app/hooks/useRequest';
import {useShowToast} from 'app/providers/ToastProvider';
import {deleteAccount} from 'app/sync/accountThunks';
import {DeleteAccountForm} from './DeleteAccountForm';

export function DeleteAccountButton() {
    const {t} = useTranslation('account');
    const showToast = useShowToast();
    const {isPending, error, sendRequest, clearError} = useRequest();
    const [isConfirming, setIsConfirming] = useState(false);

    const handleDelete = () => sendRequest(deleteAccount(), {onSuccess: () => showToast({message: t('deletion.done')})});

    // A deletion that was sent cannot be cancelled, so the dialog stays open until the request ends.
    function handleClose() {
        if (!isPending) {
            setIsConfirming(false);
            clearError();
        }
    }

    return (
        <>
            <TextButton variant="button" color="error" label={t('deletion.open')} onPress={() => setIsConfirming(true)} />
            <Dialog isOpen={isConfirming} title={t('deletion.title')} message={t('deletion.message')} onClose={handleClose}>
                <DeleteAccountForm isPending={isPending} error={error} onDelete={handleDelete} />
                <Button variant="secondary" label={t('common:cancel')} isDisabled={isPending} onPress={handleClose} />
            </Dialog>
        </>
    );
}
