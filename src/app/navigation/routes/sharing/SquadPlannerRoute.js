import {SquadPlannerScreen} from 'app/screens/squad/SquadPlannerScreen';
import {useLinks} from '../../useLinks';

export function SquadPlannerRoute({route: {params}}) {
    const links = useLinks();

    return <SquadPlannerScreen rosterId={params.rosterId} onBack={links.goBack} onOpenAffiliation={links.openAffiliation} onOpenEntry={links.openEntry} />;
}
