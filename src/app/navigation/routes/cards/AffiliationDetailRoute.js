import {AffiliationDetailScreen} from 'app/screens/itemDetail/AffiliationDetailScreen';
import {useLinks} from '../../useLinks';

export function AffiliationDetailRoute({route}) {
    const links = useLinks();

    return <AffiliationDetailScreen affiliationId={route.params.affiliationId} onBack={links.goBack} onOpenEntry={links.openEntry} />;
}
