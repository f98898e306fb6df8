import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Swords from 'lucide-react-native/icons/swords';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {EmptyState} from 'app/components/EmptyState';
import {selectFirstPullStatus} from 'app/store/syncStatusSlice';
import {syncUserData} from 'app/sync/syncThunks';
import {ART_COLORS} from 'server/domain/artColors';
import {RosterListSkeleton} from '../parts/RosterListSkeleton';

/** "No rosters yet" would be untrue before an account's first download ends, so that case has its own states. */
export function NoRosters({onCreate, onImport}) {
    const {t} = useTranslation('rosters');
    const dispatch = useDispatch();
    const firstPullStatus = useSelector(selectFirstPullStatus);

    if (firstPullStatus === 'loading') {
        return <RosterListSkeleton />;
    }
    if (firstPullStatus === 'failed') {
        const retryAction = {label: t('common:retry'), icon: RefreshCw, onPress: () => dispatch(syncUserData())};
        return (
            <EmptyState
                isCompact
                icon={CloudAlert}
                color={ART_COLORS.orange}
                title={t('list.failedTitle')}
                message={t('list.failedMessage')}
                action={retryAction}
            />
        );
    }
    return (
        <EmptyState
            icon={Swords}
            color={ART_COLORS.blue}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{label: t('newRoster'), icon: Plus, onPress: onCreate}}
            secondaryAction={{label: t('importRoster'), onPress: onImport}}
        />
    );
}
