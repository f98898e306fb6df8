import {Screen} from 'app/components/Screen';
import {TabHeader} from 'app/components/TabHeader';

export function CollectionTab() {
    return (
        <Screen>
            <TabHeader title="Collection" />
        </Screen>
    );
}

export const COLLECTION_ROUTES = [];
