import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import LogIn from 'lucide-react-native/icons/log-in';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'app/components/Banner';
import {CustomCardsLink} from 'app/screens/customCards/CustomCardsLink';
import {selectIsSignedIn} from 'app/store/sessionSlice';
import {selectFirstPullStatus} from 'app/store/syncStatusSlice';
import {refreshUserData} from 'app/sync/syncThunks';
import {useRequireSignIn} from 'app/sync/useRequireSignIn';
import {CollectionSummary} from './CollectionSummary';

export const CollectionOverview = memo(function CollectionOverviewContent({onOpenCustomCards}) {
    const {t} = useTranslation('collection');
    const dispatch = useDispatch();
    const requireSignIn = useRequireSignIn();
    const isSignedIn = useSelector(selectIsSignedIn);
    const firstPullStatus = useSelector(selectFirstPullStatus);

    return (
        <>
            {!isSignedIn && <Banner icon={LogIn} message={t('banner.guest')} actionLabel={t('banner.signIn')} onPress={() => requireSignIn()} />}
            {firstPullStatus === 'loading' && <Banner icon={CloudDownload} message={t('banner.downloading')} />}
            {firstPullStatus === 'failed' && (
                <Banner
                    tone="warning"
                    icon={CloudAlert}
                    message={t('banner.downloadFailed')}
                    actionLabel={t('common:retry')}
                    onPress={() => dispatch(refreshUserData())}
                />
            )}
            <CollectionSummary firstPullStatus={firstPullStatus} />
            <CustomCardsLink onPress={onOpenCustomCards} />
        </>
    );
});
