import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {TextButton} from 'app/components/TextButton';
import {selectUser} from 'app/store/sessionSlice';
import {Avatar} from '../Avatar';
import {DisplayNameForm} from '../DisplayNameForm';
import {STEP_ART_SIZE, StepIntro} from './StepIntro';

export function WelcomeStep({onDone}) {
    const {t} = useTranslation('account');
    const {displayName} = useSelector(selectUser);

    return (
        <>
            <StepIntro art={<Avatar displayName={displayName} size={STEP_ART_SIZE} />} title={t('signIn.welcomeTitle')}>
                {t('signIn.welcomeMessage')}
            </StepIntro>
            <DisplayNameForm displayName={displayName} onSave={onDone} />
            <TextButton label={t('signIn.keepName')} onPress={onDone} />
        </>
    );
}
