import {GlossaryScreen} from 'app/screens/rules/glossary/GlossaryScreen';
import {useLinks} from '../../useLinks';

export function GlossaryRoute() {
    const {goBack} = useLinks();
    return <GlossaryScreen onBack={goBack} />;
}
