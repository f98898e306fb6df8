import {CardDetailScreen} from 'app/screens/cardDetail/CardDetailScreen';
import {CharacterDetailScreen} from 'app/screens/cardDetail/CharacterDetailScreen';
import {useLinks} from '../../useLinks';

export function CardDetailRoute({route}) {
    const links = useLinks();
    const DetailScreen = route.params.characterId ? CharacterDetailScreen : CardDetailScreen;

    return (
        <DetailScreen
            {...route.params}
            onBack={links.goBack}
            onCreateCustomCard={links.createCustomCard}
            onOpenAffiliation={links.openAffiliation}
            onOpenEntry={links.openEntry}
            onOpenRoster={links.openRoster}
        />
    );
}
