import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppLogo} from 'app/components/art/AppLogo';
import {TextButton} from 'app/components/TextButton';
import {useRequest} from 'app/hooks/useRequest';
import {useShowToast} from 'app/providers/ToastProvider';
import {requestSignInCode, verifySignInCode} from 'app/sync/accountThunks';
import {SIGN_IN_CODE_LENGTH} from 'server/domain/limits';
import {RequestError} from '../RequestError';
import {CodeField} from './CodeField';
import {EmailSentence} from './EmailSentence';
import {ProgressLabel} from './ProgressLabel';
import {ResendControl} from './ResendControl';
import {STEP_ART_SIZE, StepIntro} from './StepIntro';

const CODE_REJECTION_CODES = ['wrong_code', 'code_expired', 'code_used', 'too_many_attempts'];

/** After any other error, the same code can be sent again. */
function isCodeRejection(error) {
    return CODE_REJECTION_CODES.includes(error?.code);
}

export function CodeStep({codeRequest: {email, resendAt}, onCodeSent, onChangeEmail, onSignIn}) {
    const {t} = useTranslation('account');
    const showToast = useShowToast();
    const [code, setCode] = useState('');
    const verification = useRequest();
    const resend = useRequest();
    const isPending = verification.isPending || resend.isPending;

    function submitCode(completeCode) {
        verification.sendRequest(verifySignInCode({email, code: completeCode}), {onSuccess: onSignIn, onError: handleVerificationError});
    }

    function handleVerificationError(error) {
        if (isCodeRejection(error)) {
            setCode('');
        }
    }

    function handleCodeChange(newCode) {
        if (isPending || newCode === code) {
            return;
        }
        setCode(newCode);
        verification.clearError();
        resend.clearError();
        if (newCode.length === SIGN_IN_CODE_LENGTH) {
            submitCode(newCode);
        }
    }

    function handleResend() {
        verification.clearError();
        resend.sendRequest(requestSignInCode(email), {onSuccess: handleCodeResent});
    }

    function handleCodeResent(codeRequest) {
        setCode('');
        onCodeSent(codeRequest);
        showToast({message: t('signIn.codeResent')});
    }

    return (
        <>
            <StepIntro art={<AppLogo size={STEP_ART_SIZE} />} title={t('signIn.codeTitle')}>
                <EmailSentence messageKey="signIn.codeMessage" email={email} />
            </StepIntro>
            <CodeField code={code} hasError={isCodeRejection(verification.error)} onChange={handleCodeChange} />
            {verification.error && (
                <RequestError error={verification.error} onRetry={isCodeRejection(verification.error) ? undefined : () => submitCode(code)} />
            )}
            {resend.error && <RequestError error={resend.error} />}
            {isPending ? (
                <ProgressLabel label={t(verification.isPending ? 'signIn.checkingCode' : 'signIn.resending')} />
            ) : (
                <View style={styles.actions}>
                    <ResendControl resendAt={resendAt} onResend={handleResend} />
                    {onChangeEmail && <TextButton label={t('signIn.changeEmail')} onPress={onChangeEmail} />}
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    actions: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: 16},
});
