import {CreditsScreen} from 'app/screens/account/about/CreditsScreen';
import {useLinks} from '../../useLinks';

export function CreditsRoute() {
    const links = useLinks();
    return <CreditsScreen onBack={links.goBack} />;
}
