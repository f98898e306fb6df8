import {useState} from 'react';
import {useServices} from 'app/providers/ServicesContext';
import {CustomCardEditorScreen} from 'app/screens/customCards/editor/CustomCardEditorScreen';
import {useLeaveGuard} from '../../useLeaveGuard';
import {useLinks} from '../../useLinks';

/** Without the `customCardId` param it creates a card, from the catalog card `sourceCardId` if that is set. */
export function CustomCardEditorRoute({navigation, route: {params}}) {
    const {createId} = useServices();
    const links = useLinks();
    const leaveGuard = useLeaveGuard();
    const [customCardId] = useState(() => params.customCardId ?? createId());

    return (
        <CustomCardEditorScreen
            customCardId={customCardId}
            sourceCardId={params.sourceCardId}
            leaveGuard={leaveGuard}
            onBack={links.goBack}
            onOpenPreview={(customCard) => navigation.push('CustomCardPreview', {customCard})}
        />
    );
}
