import {useServices} from 'app/providers/ServicesContext';
import {useOpenUrl} from './useOpenUrl';

export function useOpenPrivacyPolicy() {
    const {api} = useServices();
    const openUrl = useOpenUrl();

    return () => openUrl(`${api.baseUrl}/privacy`);
}
