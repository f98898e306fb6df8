import {BoxSetDetailScreen} from 'app/screens/itemDetail/BoxSetDetailScreen';
import {useLinks} from '../../useLinks';

export function BoxSetDetailRoute({route}) {
    const links = useLinks();

    return <BoxSetDetailScreen boxSetId={route.params.boxSetId} onBack={links.goBack} onOpenEntry={links.openEntry} />;
}
