import {RosterEditorScreen} from 'app/screens/rosters/editor/RosterEditorScreen';
import {useLeaveGuard} from '../../useLeaveGuard';
import {useLinks} from '../../useLinks';

export function RosterEditorRoute({navigation, route}) {
    const {rosterId} = route.params;
    const links = useLinks();
    const leaveGuard = useLeaveGuard();

    return (
        <RosterEditorScreen
            rosterId={rosterId}
            leaveGuard={leaveGuard}
            onBack={links.goBack}
            onOpenEntry={links.openEntry}
            onOpenErrata={links.openCardErrata}
            onOpenPicker={(section) => navigation.navigate('RosterPicker', {rosterId, section})}
            onOpenRoster={links.openRoster}
            onPlanSquad={links.openSquadPlanner}
        />
    );
}
