import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Dialog} from './Dialog';

/** Asks before a destructive action. */
export function ConfirmDialog({isOpen, title, message, confirmLabel, cancelLabel, onConfirm, onCancel}) {
    const {t} = useTranslation();

    return (
        <Dialog isOpen={isOpen} title={title} message={message} onClose={onCancel}>
            <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
            <Button variant="secondary" label={cancelLabel ?? t('cancel')} onPress={onCancel} />
        </Dialog>
    );
}
