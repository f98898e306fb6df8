import {Screen} from 'app/components/Screen';
import {TabHeader} from 'app/components/TabHeader';

export function RulesTab() {
    return (
        <Screen>
            <TabHeader title="Rules" />
        </Screen>
    );
}

export const RULES_ROUTES = [];
