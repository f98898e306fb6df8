import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from 'app/components/Button';
import {Dialog} from 'app/components/Dialog';
import {clearConflicts} from 'app/store/syncStatusSlice';

export function ConflictDialog({conflicts}) {
    const {t} = useTranslation('account');
    const dispatch = useDispatch();

    const describeConflict = ({recordType, copyName, isOriginalDeleted}) => t(`conflict.${isOriginalDeleted ? 'deleted' : 'edited'}.${recordType}`, {copyName});
    const handleClose = () => dispatch(clearConflicts());

    return (
        <Dialog
            isOpen
            title={t(conflicts.every((conflict) => conflict.isOriginalDeleted) ? 'conflict.deleted.title' : 'conflict.edited.title')}
            message={conflicts.map(describeConflict).join('\n\n')}
            onClose={handleClose}>
            <Button label={t('conflict.dismiss')} onPress={handleClose} />
        </Dialog>
    );
}
