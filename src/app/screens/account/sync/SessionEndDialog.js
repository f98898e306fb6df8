import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from 'app/components/Button';
import {Dialog} from 'app/components/Dialog';
import {openSignInPrompt, setSessionEndReason} from 'app/store/signInPromptSlice';

/** `reason` is `expired` or `deleted`. */
export function SessionEndDialog({reason}) {
    const {t} = useTranslation('account');
    const dispatch = useDispatch();
    const isExpired = reason === 'expired';

    const handleClose = () => dispatch(setSessionEndReason(null));

    return (
        <Dialog isOpen title={t(`sessionEnd.${reason}.title`)} message={t(`sessionEnd.${reason}.message`)} onClose={handleClose}>
            {isExpired && <Button label={t('signIn.open')} onPress={() => dispatch(openSignInPrompt())} />}
            <Button variant={isExpired ? 'secondary' : 'primary'} label={t(`sessionEnd.${reason}.dismiss`)} onPress={handleClose} />
        </Dialog>
    );
}
