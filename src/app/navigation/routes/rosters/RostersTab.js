import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {RostersScreen} from 'app/screens/rosters/RostersScreen';
import {useLinks} from '../../useLinks';

export function RostersTab({navigation}) {
    const links = useLinks();
    const listRef = useRef(null);
    useScrollToTop(listRef);

    return <RostersScreen listRef={listRef} onOpenRoster={links.openRoster} onImport={() => navigation.navigate('RosterImport')} />;
}
