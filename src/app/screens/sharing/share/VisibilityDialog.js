import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from 'app/components/Banner';
import {Button} from 'app/components/Button';
import {Dialog} from 'app/components/Dialog';
import {useShowToast} from 'app/providers/ToastProvider';
import {selectUser} from 'app/store/sessionSlice';
import {describeSharingError} from '../describeSharingError';
import {useRosterRequest} from './useRosterRequest';

const ACTIONS = {
    publish: {method: 'POST', path: '/rosters/{id}/publish', buttonVariant: 'primary'},
    unpublish: {method: 'POST', path: '/rosters/{id}/unpublish', buttonVariant: 'primary'},
    stopSharing: {method: 'DELETE', path: '/rosters/{id}/share', buttonVariant: 'destructive'},
};

export const VISIBILITY_ACTION_NAMES = Object.keys(ACTIONS);

/** Confirms and sends one of VISIBILITY_ACTION_NAMES. It stays open until the server answers, so the player always learns the outcome. */
export function VisibilityDialog({actionName, record, onClose}) {
    const {t} = useTranslation('sharing');
    const showToast = useShowToast();
    const displayName = useSelector((state) => selectUser(state)?.displayName);
    const {isPending, error, sendRosterRequest} = useRosterRequest(record.id);
    const {method, path, buttonVariant} = ACTIONS[actionName];

    function handleSuccess() {
        onClose();
        showToast({message: t(`${actionName}.done`)});
    }

    function handleClose() {
        if (!isPending) {
            onClose();
        }
    }

    const sendAction = () => sendRosterRequest({method, path, onSuccess: handleSuccess});

    return (
        <Dialog
            isOpen
            title={t(`${actionName}.title`, {name: record.content.name})}
            message={t(`${actionName}.message`, {displayName, context: record.visibility})}
            onClose={handleClose}>
            {error && <Banner role="alert" tone="error" icon={CircleAlert} message={describeSharingError(error, t)} />}
            <Button variant={buttonVariant} label={t(`${actionName}.confirm`)} isLoading={isPending} onPress={sendAction} />
            <Button variant="secondary" label={t('common:cancel')} isDisabled={isPending} onPress={onClose} />
        </Dialog>
    );
}
