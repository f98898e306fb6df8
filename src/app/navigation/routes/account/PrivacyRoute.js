import {PrivacyScreen} from 'app/screens/account/about/PrivacyScreen';
import {useLinks} from '../../useLinks';

export function PrivacyRoute() {
    const links = useLinks();
    return <PrivacyScreen onBack={links.goBack} />;
}
