import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useCurrentTime} from 'app/hooks/useCurrentTime';
import {selectIsSessionExpired, selectLastSyncedAt} from 'app/store/sessionSlice';
import {selectIsOnline} from 'app/store/statusSlice';
import {selectHasSyncFailed, selectIsSyncing} from 'app/store/syncStatusSlice';
import {getSyncSummary} from 'core/sync/getSyncSummary';
import {StatusRow} from './StatusRow';
import {useSyncAction} from './useSyncAction';

const MINUTE_MS = 60000;

const ICON_PROPS = {
    expired: {icon: KeyRound, iconColor: 'warning'},
    failed: {icon: CloudAlert, iconColor: 'warning'},
    offline: {icon: CloudOff},
    rejected: {icon: CloudAlert, iconColor: 'error'},
    synced: {icon: CloudCheck},
};

export function SyncStatusRow({unsyncedCount, rejectedCount}) {
    const {t} = useTranslation('account');
    const action = useSyncAction();
    const isSessionExpired = useSelector(selectIsSessionExpired);
    const isOnline = useSelector(selectIsOnline);
    const isSyncing = useSelector(selectIsSyncing);
    const hasFailed = useSelector(selectHasSyncFailed);
    const lastSyncedAt = useSelector(selectLastSyncedAt);
    const currentTime = useCurrentTime(MINUTE_MS);
    const summary = getSyncSummary({isSessionExpired, isOnline, isSyncing, hasFailed, hasSynced: lastSyncedAt !== null, unsyncedCount, rejectedCount});

    function describeProgress() {
        if (unsyncedCount > 0) {
            return t('sync.unsynced', {count: unsyncedCount});
        }
        if (isSessionExpired) {
            return t('sync.sessionEnded');
        }
        if (lastSyncedAt === null) {
            return t('sync.neverSynced');
        }
        const key = currentTime - lastSyncedAt < MINUTE_MS ? 'sync.justNow' : 'sync.earlier';
        return t(key, {context: summary, age: formatDistanceStrict(lastSyncedAt, currentTime)});
    }

    return <StatusRow {...ICON_PROPS[summary]} title={t(`sync.summary.${summary}`)} subtitle={describeProgress()} action={action} />;
}
