import {CheatsheetsScreen} from 'app/screens/rules/cheatsheets/CheatsheetsScreen';
import {useLinks} from '../../useLinks';

export function CheatsheetsRoute() {
    const {goBack, openRule} = useLinks();
    return <CheatsheetsScreen onBack={goBack} onOpenRule={openRule} />;
}
