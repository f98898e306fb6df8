import {WhatChangedScreen} from 'app/screens/whatChanged/WhatChangedScreen';
import {useLinks} from '../../useLinks';

export function WhatChangedRoute() {
    const links = useLinks();

    return <WhatChangedScreen onBack={links.goBack} onOpenCard={links.openCard} />;
}
