import {MiniatureDetailScreen} from 'app/screens/itemDetail/MiniatureDetailScreen';
import {useLinks} from '../../useLinks';

export function MiniatureDetailRoute({route}) {
    const links = useLinks();

    return (
        <MiniatureDetailScreen
            miniatureId={route.params.miniatureId}
            onBack={links.goBack}
            onOpenAffiliation={links.openAffiliation}
            onOpenEntry={links.openEntry}
        />
    );
}
