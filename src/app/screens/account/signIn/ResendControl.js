import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Text} from 'app/components/Text';
import {TextButton} from 'app/components/TextButton';
import {useCurrentTime} from 'app/hooks/useCurrentTime';

const REFRESH_INTERVAL_MS = 250;

/** A countdown to `resendAt`, and then the button that sends a new code. */
export function ResendControl({resendAt, onResend}) {
    const {t} = useTranslation('account');
    const remainingSeconds = Math.ceil((resendAt - useCurrentTime(REFRESH_INTERVAL_MS)) / 1000);

    if (remainingSeconds <= 0) {
        return <TextButton label={t('signIn.resend')} onPress={onResend} />;
    }
    return (
        <Text variant="caption" color="textSecondary" maxScale={1.5} style={styles.countdown}>
            {t('signIn.resendCountdown', {minutes: Math.floor(remainingSeconds / 60), seconds: String(remainingSeconds % 60).padStart(2, '0')})}
        </Text>
    );
}

const styles = StyleSheet.create({
    countdown: {fontVariant: ['tabular-nums']},
});
