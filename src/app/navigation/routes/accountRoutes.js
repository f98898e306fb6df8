import {Screen} from 'app/components/Screen';
import {TabHeader} from 'app/components/TabHeader';

export function AccountTab() {
    return (
        <Screen>
            <TabHeader title="Account" />
        </Screen>
    );
}

export const ACCOUNT_ROUTES = [];
