import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectFirstPullStatus} from 'app/store/syncStatusSlice';
import {FirstPullFailure} from '../FirstPullFailure';
import {SkeletonList} from '../SkeletonList';

/** Replaces a list that depends on ownership until the first pull is done. */
export function CollectionDownloadState({secondaryAction}) {
    const {t} = useTranslation('collection');
    const isLoading = useSelector(selectFirstPullStatus) === 'loading';

    if (isLoading) {
        return (
            <View style={styles.skeleton}>
                <SkeletonList />
            </View>
        );
    }
    return <FirstPullFailure isCompact title={t('download.failedTitle')} message={t('download.failedMessage')} secondaryAction={secondaryAction} />;
}

const styles = StyleSheet.create({
    skeleton: {marginTop: 6},
});
