import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {Banner} from 'app/components/Banner';

const ICONS = {offline: CloudOff, unreachable: CloudOff, timeout: Clock, rate_limited: Clock, code_expired: Clock};

/** Explains the `error` of `useRequest`. With `onRetry`, the banner offers to repeat the request. */
export function RequestError({error: {code, details}, onRetry}) {
    const {t} = useTranslation('account');
    const message = t([`errors.${code}`, 'errors.unexpected'], {
        count: details?.remainingAttemptCount,
        delay: formatDistanceStrict(0, (details?.retryAfterSeconds ?? 0) * 1000, {roundingMethod: 'ceil'}),
    });

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message);
    }, [message]);

    return <Banner tone="error" icon={ICONS[code] ?? CircleAlert} message={message} actionLabel={onRetry && t('common:retry')} onPress={onRetry} />;
}
