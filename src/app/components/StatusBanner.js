import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {selectHasCatalog} from 'app/store/catalogSlice';
import {selectCatalogSyncStatus, selectFailedStorageKeys, selectIsOnline} from 'app/store/statusSlice';
import {syncCatalog} from 'app/sync/syncCatalog';
import {SCREEN_MARGIN} from 'app/theme/tokens';
import {Banner} from './Banner';

/** Goes below a TabHeader. It reports a failed write, a lost connection or a failed catalog sync, and otherwise renders nothing. */
export function StatusBanner() {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const hasCatalog = useSelector(selectHasCatalog);
    const hasStorageFailed = useSelector(selectFailedStorageKeys).length > 0;
    const hasSyncFailed = useSelector(selectCatalogSyncStatus) === 'failed';
    const isOnline = useSelector(selectIsOnline);

    if (hasStorageFailed) {
        return <Banner tone="error" icon={TriangleAlert} message={t('status.storageFailed')} style={styles.banner} />;
    }
    if (hasCatalog && !isOnline) {
        return <Banner tone="textSecondary" icon={CloudOff} message={t('status.offline')} style={styles.banner} />;
    }
    if (hasCatalog && hasSyncFailed) {
        return (
            <Banner
                tone="textSecondary"
                icon={CloudAlert}
                message={t('status.syncFailed')}
                actionLabel={t('retry')}
                onPress={() => dispatch(syncCatalog())}
                style={styles.banner}
            />
        );
    }
    return null;
}

const styles = StyleSheet.create({
    banner: {marginHorizontal: SCREEN_MARGIN, marginBottom: 8},
});
