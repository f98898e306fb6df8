import {SquadPlannerScreen} from 'app/screens/squad/SquadPlannerScreen';
import {useLinks} from '../../useLinks';

export function SquadPlannerRoute({navigation, route: {params}}) {
    const links = useLinks();

    return (
        <SquadPlannerScreen
            rosterId={params.rosterId}
            onAddCharacters={() => navigation.navigate('RosterPicker', {rosterId: params.rosterId, section: 'characters'})}
            onBack={links.goBack}
            onOpenAffiliation={links.openAffiliation}
            onOpenEntry={links.openEntry}
        />
    );
}
