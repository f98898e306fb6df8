import {CustomCardPreviewScreen} from 'app/screens/customCards/CustomCardPreviewScreen';
import {useLinks} from '../../useLinks';

export function CustomCardPreviewRoute({route: {params}}) {
    const links = useLinks();
    return <CustomCardPreviewScreen customCard={params.customCard} onBack={links.goBack} onOpenAffiliation={links.openAffiliation} />;
}
