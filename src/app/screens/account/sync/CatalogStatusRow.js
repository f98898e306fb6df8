import {format} from 'date-fns/format';
import Layers from 'lucide-react-native/icons/layers';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {IconTile} from 'app/components/IconTile';
import {ListRow} from 'app/components/ListRow';
import {TextButton} from 'app/components/TextButton';
import {selectCatalogSnapshot} from 'app/store/catalogSlice';
import {selectCatalogSyncStatus, selectIsOnline} from 'app/store/statusSlice';
import {syncCatalog} from 'app/sync/syncCatalog';

export function CatalogStatusRow({onOpenWhatChanged}) {
    const {t} = useTranslation('account');
    const dispatch = useDispatch();
    const snapshot = useSelector(selectCatalogSnapshot);
    const syncStatus = useSelector(selectCatalogSyncStatus);
    const isOnline = useSelector(selectIsOnline);
    const tile = <IconTile icon={Layers} />;

    if (snapshot) {
        return (
            <ListRow
                leading={tile}
                title={t(`catalog.${isOnline ? syncStatus : 'offline'}`)}
                subtitle={t('catalog.lastUpdate', {date: format(snapshot.publishedAt, 'd\u00a0MMM\u00a0yyyy')})}
                hasChevron
                onPress={onOpenWhatChanged}
            />
        );
    }
    if (syncStatus === 'syncing') {
        return <ListRow leading={tile} title={t('common:firstSync.downloading')} />;
    }
    return (
        <ListRow
            leading={tile}
            title={t('catalog.missing')}
            subtitle={t('catalog.missingMessage')}
            trailingControl={<TextButton label={t('common:retry')} onPress={() => dispatch(syncCatalog())} style={styles.action} />}
        />
    );
}

const styles = StyleSheet.create({
    action: {paddingRight: 10},
});
