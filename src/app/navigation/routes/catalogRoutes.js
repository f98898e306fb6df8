import {Screen} from 'app/components/Screen';
import {TabHeader} from 'app/components/TabHeader';

export function CatalogTab() {
    return (
        <Screen>
            <TabHeader title="Catalog" />
        </Screen>
    );
}
