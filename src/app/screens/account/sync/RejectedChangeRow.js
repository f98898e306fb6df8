import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'app/components/Button';
import {ConfirmDialog} from 'app/components/ConfirmDialog';
import {Dialog} from 'app/components/Dialog';
import {IconTile} from 'app/components/IconTile';
import {ListRow} from 'app/components/ListRow';
import {useShowToast} from 'app/providers/ToastProvider';
import {discardRejectedEdit, retryRejectedEdit} from 'app/store/recordsSlice';
import {selectUserId} from 'app/store/sessionSlice';
import {describeRejection} from './describeRejection';

/** An edit that the server refused. The player can send it again or discard it. */
export function RejectedChangeRow({change: {recordType, id, content, rejection}}) {
    const {t} = useTranslation('account');
    const dispatch = useDispatch();
    const showToast = useShowToast();
    const userId = useSelector(selectUserId);
    const [openDialog, setOpenDialog] = useState(null);
    const name = content?.name ?? t('rejection.ownedItemName');
    const reason = describeRejection(rejection, recordType, t);

    const handleClose = () => setOpenDialog(null);

    function handleDiscard() {
        dispatch(discardRejectedEdit({userId, recordType, id}));
        showToast({message: t('rejection.discarded')});
    }

    return (
        <>
            <ListRow
                leading={<IconTile icon={TriangleAlert} color="error" />}
                title={name}
                subtitle={reason}
                subtitleLineCount={4}
                hasChevron
                onPress={() => setOpenDialog('details')}
            />
            <Dialog
                isOpen={openDialog === 'details'}
                title={t('rejection.title', {name})}
                message={`${reason}\n\n${t('rejection.kept')}`}
                onClose={handleClose}>
                <Button label={t('rejection.retry')} onPress={() => dispatch(retryRejectedEdit({userId, recordType, id}))} />
                <Button variant="secondary" label={t('rejection.discard')} onPress={() => setOpenDialog('discard')} />
                <Button variant="secondary" label={t('common:close')} onPress={handleClose} />
            </Dialog>
            <ConfirmDialog
                isOpen={openDialog === 'discard'}
                title={t('rejection.discardTitle')}
                message={t('rejection.discardMessage', {name})}
                confirmLabel={t('rejection.discard')}
                onConfirm={handleDiscard}
                onCancel={handleClose}
            />
        </>
    );
}
