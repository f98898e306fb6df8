import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {Banner} from 'app/components/Banner';
import {describeRequestError} from './describeRequestError';

const ICONS = {offline: CloudOff, unreachable: CloudOff, timeout: Clock, rate_limited: Clock, code_expired: Clock};

/** Explains the `error` of `useRequest`. With `onRetry`, the banner offers to repeat the request. */
export function RequestError({error, onRetry}) {
    const {t} = useTranslation();
    const message = describeRequestError(error, t);

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message);
    }, [message]);

    return <Banner tone="error" icon={ICONS[error.code] ?? CircleAlert} message={message} actionLabel={onRetry && t('retry')} onPress={onRetry} />;
}
