import CloudDownload from 'lucide-react-native/icons/cloud-download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {selectHasCatalog} from 'app/store/catalogSlice';
import {selectCatalogSyncStatus} from 'app/store/statusSlice';
import {syncCatalog} from 'app/sync/syncCatalog';
import {Banner} from './Banner';
import {EmptyState} from './EmptyState';
import {ScreenScrollView} from './ScreenScrollView';
import {SkeletonList} from './SkeletonList';

/** Renders its children once the device has a catalog. Until then it shows the first download, or the way to retry it. */
export function CatalogGate({skeleton = <SkeletonList />, children}) {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const hasCatalog = useSelector(selectHasCatalog);
    const hasSyncFailed = useSelector((state) => selectCatalogSyncStatus(state) === 'failed');

    if (hasCatalog) {
        return children;
    }
    if (hasSyncFailed) {
        const retryAction = {label: t('retry'), icon: RefreshCw, onPress: () => dispatch(syncCatalog())};
        return (
            <ScreenScrollView>
                <EmptyState icon={SatelliteDish} title={t('firstSync.title')} message={t('firstSync.message')} action={retryAction} />
            </ScreenScrollView>
        );
    }
    return (
        <ScreenScrollView scrollEnabled={false}>
            <Banner icon={CloudDownload} message={t('firstSync.downloading')} />
            {skeleton}
        </ScreenScrollView>
    );
}
