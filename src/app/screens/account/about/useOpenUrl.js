import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useShowToast} from 'app/providers/ToastProvider';

/** Returns a function that opens a URL in the browser, or shows it in a toast if the system cannot. */
export function useOpenUrl() {
    const {t} = useTranslation('account');
    const showToast = useShowToast();

    return (url) => Linking.openURL(url).catch(() => showToast({tone: 'error', message: t('about.linkFailed', {url})}));
}
