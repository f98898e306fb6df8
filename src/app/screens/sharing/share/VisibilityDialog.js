import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'app/components/Banner';
import {Button} from 'app/components/Button';
import {Dialog} from 'app/components/Dialog';
import {useRequest} from 'app/hooks/useRequest';
import {useShowToast} from 'app/providers/ToastProvider';
import {selectUser} from 'app/store/sessionSlice';
import {requestRosterAction} from 'app/sync/recordThunks';
import {syncCatalog} from 'app/sync/syncCatalog';
import {describeSharingError} from '../describeSharingError';

const ACTIONS = {
    publish: {method: 'POST', path: '/rosters/{id}/publish', buttonVariant: 'primary'},
    unpublish: {method: 'POST', path: '/rosters/{id}/unpublish', buttonVariant: 'primary'},
    stopSharing: {method: 'DELETE', path: '/rosters/{id}/share', buttonVariant: 'destructive'},
};

export const VISIBILITY_ACTION_NAMES = Object.keys(ACTIONS);

/** Confirms and sends one of VISIBILITY_ACTION_NAMES. It stays open until the server answers, so the player always learns the outcome. */
export function VisibilityDialog({actionName, record, onClose}) {
    const {t} = useTranslation('sharing');
    const dispatch = useDispatch();
    const showToast = useShowToast();
    const displayName = useSelector((state) => selectUser(state)?.displayName);
    const {isPending, error, sendRequest} = useRequest();
    const {method, path, buttonVariant} = ACTIONS[actionName];

    function handleSuccess() {
        onClose();
        showToast({message: t(`${actionName}.done`)});
    }

    /** The app offers Publish for a valid roster only, so `roster_invalid` means that the server has a newer catalog. */
    function handleError({code}) {
        if (code === 'roster_invalid') {
            dispatch(syncCatalog());
        }
    }

    function handleClose() {
        if (!isPending) {
            onClose();
        }
    }

    const sendAction = () => sendRequest(requestRosterAction(method, path, record.id), {onSuccess: handleSuccess, onError: handleError});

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
