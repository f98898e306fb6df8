import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from 'app/components/Button';
import {Dialog} from 'app/components/Dialog';
import {TextButton} from 'app/components/TextButton';
import {DeleteAccountForm} from './DeleteAccountForm';

export function DeleteAccountButton() {
    const {t} = useTranslation('account');
    const [isConfirming, setIsConfirming] = useState(false);

    const handleClose = () => setIsConfirming(false);

    return (
        <>
            <TextButton variant="button" color="error" label={t('deletion.open')} onPress={() => setIsConfirming(true)} />
            <Dialog isOpen={isConfirming} title={t('deletion.title')} message={t('deletion.message')} onClose={handleClose}>
                <DeleteAccountForm />
                <Button variant="secondary" label={t('common:cancel')} onPress={handleClose} />
            </Dialog>
        </>
    );
}
