import {useIsFocused, useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {RostersScreen} from 'app/screens/rosters/RostersScreen';
import {useLinks} from '../../useLinks';

export function RostersTab({navigation}) {
    const links = useLinks();
    const isFocused = useIsFocused();
    const listRef = useRef(null);
    useScrollToTop(listRef);

    return (
        <RostersScreen
            listRef={listRef}
            isFocused={isFocused}
            onOpenRoster={links.openRoster}
            onOpenSharedRoster={links.openSharedRoster}
            onPlanSquad={links.openSquadPlanner}
            onImport={() => navigation.navigate('RosterImport')}
        />
    );
}
