import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {selectFirstPullStatus} from 'app/store/syncStatusSlice';
import {refreshUserData} from 'app/sync/syncThunks';
import {ART_COLORS} from 'server/domain/artColors';
import {EmptyState} from '../EmptyState';
import {SkeletonList} from '../SkeletonList';

/** Replaces a list that depends on ownership until the first pull is done. */
export function CollectionDownloadState({secondaryAction}) {
    const {t} = useTranslation('collection');
    const dispatch = useDispatch();
    const isLoading = useSelector(selectFirstPullStatus) === 'loading';

    if (isLoading) {
        return (
            <View style={styles.skeleton}>
                <SkeletonList />
            </View>
        );
    }
    return (
        <EmptyState
            isCompact
            icon={CloudAlert}
            color={ART_COLORS.orange}
            title={t('download.failedTitle')}
            message={t('download.failedMessage')}
            action={{label: t('common:retry'), icon: RefreshCw, onPress: () => dispatch(refreshUserData())}}
            secondaryAction={secondaryAction}
        />
    );
}

const styles = StyleSheet.create({
    skeleton: {marginTop: 6},
});
