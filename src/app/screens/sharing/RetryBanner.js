import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import {useTranslation} from 'react-i18next';
import {Banner} from 'app/components/Banner';

/** Reports a failed request beside the data that is still shown. */
export function RetryBanner({message, onRetry, style}) {
    const {t} = useTranslation();

    return <Banner tone="textSecondary" icon={CloudAlert} message={message} actionLabel={t('retry')} onPress={() => onRetry()} style={style} />;
}
