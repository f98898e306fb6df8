import {Screen} from 'app/components/Screen';
import {TabHeader} from 'app/components/TabHeader';

export function RostersTab() {
    return (
        <Screen>
            <TabHeader title="Rosters" />
        </Screen>
    );
}

export const ROSTER_ROUTES = [];
