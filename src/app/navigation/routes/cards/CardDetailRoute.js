import {CardDetailScreen} from 'app/screens/cardDetail/CardDetailScreen';
import {useLinks} from '../../useLinks';

export function CardDetailRoute({route}) {
    const links = useLinks();

    return (
        <CardDetailScreen
            {...route.params}
            onBack={links.goBack}
            onCreateCustomCard={links.createCustomCard}
            onOpenAffiliation={links.openAffiliation}
            onOpenEntry={links.openEntry}
            onOpenRoster={links.openRoster}
        />
    );
}
