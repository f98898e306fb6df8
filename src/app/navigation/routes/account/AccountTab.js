import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {AccountScreen} from 'app/screens/account/AccountScreen';
import {useLinks} from '../../useLinks';

export function AccountTab({navigation}) {
    const links = useLinks();
    const scrollRef = useRef(null);
    useScrollToTop(scrollRef);

    return (
        <AccountScreen
            scrollRef={scrollRef}
            onOpenWhatChanged={links.openWhatChanged}
            onOpenPrivacy={() => navigation.navigate('Privacy')}
            onOpenCredits={() => navigation.navigate('Credits')}
        />
    );
}
