import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {IconTile} from 'app/components/IconTile';
import {ListRow} from 'app/components/ListRow';
import {TextButton} from 'app/components/TextButton';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {useCurrentTime} from 'app/hooks/useCurrentTime';
import {useShowToast} from 'app/providers/ToastProvider';
import {selectIsSessionExpired, selectLastSyncedAt} from 'app/store/sessionSlice';
import {openSignInPrompt} from 'app/store/signInPromptSlice';
import {selectIsOnline} from 'app/store/statusSlice';
import {selectIsSyncing, selectSyncErrorCode} from 'app/store/syncStatusSlice';
import {syncCatalog} from 'app/sync/syncCatalog';
import {syncUserData} from 'app/sync/syncThunks';
import {useTheme} from 'app/theme/ThemeProvider';
import {getSyncSummary} from 'core/sync/getSyncSummary';

const MINUTE_MS = 60000;
const MIN_WIDTH_FOR_TRAILING_ACTION = 360;

const TILES = {
    expired: {icon: KeyRound, color: 'warning'},
    failed: {icon: CloudAlert, color: 'warning'},
    offline: {icon: CloudOff},
    rejected: {icon: CloudAlert, color: 'error'},
    synced: {icon: CloudCheck},
};

export function SyncStatusRow({unsyncedCount, rejectedCount}) {
    const {t} = useTranslation('account');
    const {colors, isLargeText} = useTheme();
    const isStacked = useContentWidth() < MIN_WIDTH_FOR_TRAILING_ACTION || isLargeText;
    const dispatch = useDispatch();
    const showToast = useShowToast();
    const isSessionExpired = useSelector(selectIsSessionExpired);
    const isOnline = useSelector(selectIsOnline);
    const isSyncing = useSelector(selectIsSyncing);
    const hasFailed = useSelector(selectSyncErrorCode) !== null;
    const lastSyncedAt = useSelector(selectLastSyncedAt);
    const currentTime = useCurrentTime(MINUTE_MS);
    const summary = getSyncSummary({isSessionExpired, isOnline, isSyncing, hasFailed, hasSynced: lastSyncedAt !== null, unsyncedCount, rejectedCount});

    function describeProgress() {
        if (unsyncedCount > 0) {
            return t('sync.unsynced', {count: unsyncedCount});
        }
        if (lastSyncedAt === null) {
            return t('sync.neverSynced');
        }
        const key = currentTime - lastSyncedAt < MINUTE_MS ? 'sync.justNow' : 'sync.earlier';
        return t(key, {context: summary, age: formatDistanceStrict(lastSyncedAt, currentTime)});
    }

    async function handleSyncPress() {
        dispatch(syncCatalog());
        const {error} = await dispatch(syncUserData());
        if (!error) {
            showToast({message: t('sync.done')});
        } else if (error.status !== 401) {
            showToast({tone: 'error', message: t([`errors.${isOnline ? error.code : 'offline'}`, 'errors.unexpected'])});
        }
    }

    const actionStyle = isStacked ? styles.stackedAction : styles.trailingAction;
    const action = isSessionExpired ? (
        <TextButton label={t('signIn.open')} onPress={() => dispatch(openSignInPrompt())} style={actionStyle} />
    ) : (
        <TextButton label={t('sync.syncNow')} isDisabled={isSyncing} onPress={handleSyncPress} style={actionStyle} />
    );
    const tile = (
        <IconTile {...TILES[summary]}>
            <ActivityIndicator color={colors.text} />
        </IconTile>
    );

    return (
        <View>
            <ListRow
                leading={tile}
                title={t(`sync.summary.${summary}`)}
                subtitle={describeProgress()}
                subtitleLineCount={0}
                trailingControl={!isStacked && action}
            />
            {isStacked && action}
        </View>
    );
}

const styles = StyleSheet.create({
    trailingAction: {paddingLeft: 4, paddingRight: 10},
    stackedAction: {alignSelf: 'flex-start', marginLeft: 68, marginTop: -12},
});
