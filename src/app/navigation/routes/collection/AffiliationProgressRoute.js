import {AffiliationProgressScreen} from 'app/screens/collection/AffiliationProgressScreen';
import {useLinks} from '../../useLinks';

export function AffiliationProgressRoute() {
    const links = useLinks();
    return <AffiliationProgressScreen onBack={links.goBack} onOpenAffiliation={links.openAffiliation} />;
}
