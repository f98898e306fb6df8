import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'app/components/Button';
import {Dialog} from 'app/components/Dialog';
import {dismissExpiryNotice, openSignInPrompt, selectSignInPrompt} from 'app/store/signInPromptSlice';

export function SessionExpiredDialog() {
    const {t} = useTranslation('account');
    const dispatch = useDispatch();
    const {hasExpiryNotice} = useSelector(selectSignInPrompt);

    const handleClose = () => dispatch(dismissExpiryNotice());

    return (
        <Dialog isOpen={hasExpiryNotice} title={t('expired.title')} message={t('expired.message')} onClose={handleClose}>
            <Button label={t('signIn.open')} onPress={() => dispatch(openSignInPrompt())} />
            <Button variant="secondary" label={t('expired.later')} onPress={handleClose} />
        </Dialog>
    );
}
