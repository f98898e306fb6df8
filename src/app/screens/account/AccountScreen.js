import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Screen} from 'app/components/Screen';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {TabHeader} from 'app/components/TabHeader';
import {selectUser} from 'app/store/sessionSlice';
import {useSyncRefreshControl} from 'app/sync/useSyncRefreshControl';
import {AboutLinks} from './about/AboutLinks';
import {AppearanceSection} from './AppearanceSection';
import {DeleteAccountButton} from './DeleteAccountButton';
import {GuestPanel} from './GuestPanel';
import {ProfilePanel} from './ProfilePanel';
import {SignOutButton} from './SignOutButton';
import {SyncSection} from './sync/SyncSection';

export function AccountScreen({scrollRef, onOpenWhatChanged, onOpenPrivacy, onOpenCredits}) {
    const {t} = useTranslation();
    const user = useSelector(selectUser);
    const refreshControl = useSyncRefreshControl();

    return (
        <Screen>
            <TabHeader title={t('tabs.Account')} />
            <ScreenScrollView ref={scrollRef} refreshControl={refreshControl}>
                {user ? <ProfilePanel user={user} /> : <GuestPanel />}
                <SyncSection onOpenWhatChanged={onOpenWhatChanged} />
                <AppearanceSection />
                {user && <SignOutButton />}
                {user && <DeleteAccountButton />}
                <AboutLinks onOpenPrivacy={onOpenPrivacy} onOpenCredits={onOpenCredits} />
            </ScreenScrollView>
        </Screen>
    );
}
