import {RosterImportScreen} from 'app/screens/rosters/import/RosterImportScreen';
import {useLeaveGuard} from '../../useLeaveGuard';
import {useLinks} from '../../useLinks';

export function RosterImportRoute() {
    const links = useLinks();
    const leaveGuard = useLeaveGuard();

    return (
        <RosterImportScreen
            leaveGuard={leaveGuard}
            onBack={links.goBack}
            onOpenEntry={links.openEntry}
            onOpenRoster={links.openRoster}
            onOpenSharedRoster={links.openSharedRoster}
        />
    );
}
