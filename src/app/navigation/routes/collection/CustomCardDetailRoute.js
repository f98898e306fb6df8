import {CustomCardDetailScreen} from 'app/screens/customCards/CustomCardDetailScreen';
import {useLinks} from '../../useLinks';

export function CustomCardDetailRoute({route: {params}}) {
    const links = useLinks();

    return (
        <CustomCardDetailScreen
            customCard={params.customCard}
            onBack={links.goBack}
            onEditCard={links.editCustomCard}
            onOpenAffiliation={links.openAffiliation}
            onOpenRoster={links.openRoster}
        />
    );
}
