import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AppLogo} from 'app/components/art/AppLogo';
import {Button} from 'app/components/Button';
import {TextField} from 'app/components/TextField';
import {useRequest} from 'app/hooks/useRequest';
import {selectUser} from 'app/store/sessionSlice';
import {requestSignInCode} from 'app/sync/accountThunks';
import {isValidEmail, normalizeEmail} from 'server/domain/email';
import {RequestError} from '../RequestError';
import {EmailSentence} from './EmailSentence';
import {STEP_ART_SIZE, StepIntro} from './StepIntro';

/** A user whose session has expired cannot change the address here: switching accounts goes through sign-out, which warns of unsynced changes. */
export function EmailStep({initialEmail = '', onCodeSent}) {
    const {t} = useTranslation('account');
    const expiredUser = useSelector(selectUser);
    const {isPending, error, sendRequest} = useRequest();
    const form = useFormik({
        initialValues: {email: expiredUser?.email ?? initialEmail},
        validate: ({email}) => (isValidEmail(email) ? {} : {email: t('errors.invalid_email')}),
        onSubmit: ({email}) => sendRequest(requestSignInCode(normalizeEmail(email)), {onSuccess: onCodeSent}),
    });

    return (
        <>
            <StepIntro art={<AppLogo size={STEP_ART_SIZE} />} title={t(expiredUser ? 'signIn.againTitle' : 'signIn.emailTitle')}>
                {expiredUser ? <EmailSentence messageKey="signIn.againMessage" email={expiredUser.email} /> : t('signIn.emailMessage')}
            </StepIntro>
            {!expiredUser && (
                <TextField
                    label={t('signIn.emailLabel')}
                    placeholder={t('signIn.emailPlaceholder')}
                    value={form.values.email}
                    error={form.submitCount > 0 && form.errors.email}
                    autoFocus
                    autoCapitalize="none"
                    autoComplete="email"
                    autoCorrect={false}
                    inputMode="email"
                    enterKeyHint="send"
                    submitBehavior="submit"
                    onChangeText={form.handleChange('email')}
                    onSubmitEditing={form.submitForm}
                />
            )}
            {error && <RequestError error={error} onRetry={error.code === 'rate_limited' ? undefined : form.submitForm} />}
            <Button label={t(isPending ? 'signIn.sendingCode' : 'signIn.sendCode')} isLoading={isPending} onPress={form.submitForm} />
        </>
    );
}
