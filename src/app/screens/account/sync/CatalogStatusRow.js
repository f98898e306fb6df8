import {format} from 'date-fns/format';
import Layers from 'lucide-react-native/icons/layers';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {IconTile} from 'app/components/IconTile';
import {ListRow} from 'app/components/ListRow';
import {selectCatalogSnapshot} from 'app/store/catalogSlice';
import {selectCatalogSyncStatus, selectIsOnline} from 'app/store/statusSlice';
import {syncCatalog} from 'app/sync/syncCatalog';
import {StatusRow} from './StatusRow';

export function CatalogStatusRow({onOpenWhatChanged}) {
    const {t} = useTranslation('account');
    const dispatch = useDispatch();
    const snapshot = useSelector(selectCatalogSnapshot);
    const syncStatus = useSelector(selectCatalogSyncStatus);
    const isOnline = useSelector(selectIsOnline);

    if (snapshot) {
        return (
            <ListRow
                leading={<IconTile icon={Layers} />}
                title={t(`catalog.${isOnline ? syncStatus : 'offline'}`)}
                subtitle={t('catalog.lastUpdate', {date: format(snapshot.publishedAt, 'd\u00a0MMM\u00a0yyyy')})}
                hasChevron
                onPress={onOpenWhatChanged}
            />
        );
    }
    if (syncStatus === 'syncing') {
        return <StatusRow title={t('common:firstSync.downloading')} />;
    }
    const retryAction = {label: t('common:retry'), onPress: () => dispatch(syncCatalog())};
    return (
        <StatusRow
            icon={Layers}
            title={t('catalog.missing')}
            subtitle={t(isOnline ? 'catalog.downloadFailed' : 'catalog.downloadOffline')}
            action={retryAction}
        />
    );
}
