import {RosterViewerScreen} from 'app/screens/sharing/viewer/RosterViewerScreen';
import {useLinks} from '../../useLinks';

export function RosterViewerRoute({route: {params}}) {
    const links = useLinks();

    return (
        <RosterViewerScreen
            slug={params.slug}
            onBack={links.goBack}
            onOpenAffiliation={links.openAffiliation}
            onOpenEntry={links.openEntry}
            onOpenRoster={links.openRoster}
        />
    );
}
