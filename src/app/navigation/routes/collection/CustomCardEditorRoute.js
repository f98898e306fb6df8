import {CommonActions} from '@react-navigation/native';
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

    /** Also closes the card's detail screen below the editor, which would only report the deletion. */
    function handleDeleted() {
        navigation.dispatch((state) => {
            const routes = state.routes.filter((route) => route.name !== 'CustomCardDetail' || route.params.customCard.id !== customCardId);
            return CommonActions.reset({...state, routes, index: routes.length - 1});
        });
        leaveGuard.leave();
    }

    return (
        <CustomCardEditorScreen
            customCardId={customCardId}
            sourceCardId={params.sourceCardId}
            leaveGuard={leaveGuard}
            onBack={links.goBack}
            onDeleted={handleDeleted}
            onOpenPreview={links.openCustomCardPreview}
        />
    );
}
