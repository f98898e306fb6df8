import {CustomCardsScreen} from 'app/screens/customCards/CustomCardsScreen';
import {useLinks} from '../../useLinks';

export function CustomCardsRoute() {
    const links = useLinks();
    return (
        <CustomCardsScreen
            onBack={links.goBack}
            onCreateCard={() => links.createCustomCard()}
            onOpenEntry={links.openEntry}
            onEditCard={links.editCustomCard}
        />
    );
}
