import {RosterPickerScreen} from 'app/screens/rosters/picker/RosterPickerScreen';
import {useLinks} from '../../useLinks';

export function RosterPickerRoute({route}) {
    const {rosterId, section} = route.params;
    const links = useLinks();

    return (
        <RosterPickerScreen
            rosterId={rosterId}
            initialSection={section}
            onBack={links.goBack}
            onOpenEntry={links.openEntry}
            onOpenCustomCards={links.openCustomCards}
        />
    );
}
