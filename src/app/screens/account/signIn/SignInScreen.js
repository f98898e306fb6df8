import Save from 'lucide-react-native/icons/save';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'app/components/Banner';
import {Screen} from 'app/components/Screen';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {StackHeader} from 'app/components/StackHeader';
import {TextButton} from 'app/components/TextButton';
import {selectCodeRequest, selectIsSessionExpired, setCodeRequest} from 'app/store/sessionSlice';
import {useOpenPrivacyPolicy} from '../about/useOpenPrivacyPolicy';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import {WelcomeStep} from './WelcomeStep';

/** Asks for the email address, then the code, and offers a new user a display name. It resumes at the code while one is still valid. */
export function SignInScreen({notice, onClose}) {
    const {t} = useTranslation('account');
    const dispatch = useDispatch();
    const openPrivacyPolicy = useOpenPrivacyPolicy();
    const storedCodeRequest = useSelector(selectCodeRequest);
    const isSessionExpired = useSelector(selectIsSessionExpired);
    const [{step, codeRequest}, setProgress] = useState(() => ({
        step: storedCodeRequest?.expiresAt > Date.now() ? 'code' : 'email',
        codeRequest: storedCodeRequest,
    }));

    const handleCodeSent = (newCodeRequest) => setProgress({step: 'code', codeRequest: newCodeRequest});

    function handleChangeEmail() {
        dispatch(setCodeRequest(null));
        setProgress({step: 'email', codeRequest});
    }

    function handleSignIn({isNewUser}) {
        if (isNewUser) {
            setProgress({step: 'welcome'});
        } else {
            onClose();
        }
    }

    return (
        <Screen>
            <StackHeader onClose={onClose} />
            <ScreenScrollView hasBottomInset contentContainerStyle={styles.content}>
                {step === 'email' && <EmailStep initialEmail={codeRequest?.email} onCodeSent={handleCodeSent} />}
                {step === 'code' && (
                    <CodeStep
                        codeRequest={codeRequest}
                        onCodeSent={handleCodeSent}
                        onChangeEmail={isSessionExpired ? undefined : handleChangeEmail}
                        onSignIn={handleSignIn}
                    />
                )}
                {step === 'welcome' && <WelcomeStep onDone={onClose} />}
                {step !== 'welcome' && Boolean(notice) && <Banner icon={Save} message={notice} />}
                {step === 'email' && (
                    <TextButton
                        role="link"
                        variant="captionStrong"
                        color="textSecondary"
                        label={t('signIn.privacyPolicy')}
                        style={styles.policyLink}
                        onPress={openPrivacyPolicy}
                    />
                )}
            </ScreenScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {width: '100%', maxWidth: 440, alignSelf: 'center', paddingHorizontal: 24},
    policyLink: {alignSelf: 'center'},
});
