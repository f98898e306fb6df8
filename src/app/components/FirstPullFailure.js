import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {refreshUserData} from 'app/sync/syncThunks';
import {ART_COLORS} from 'server/domain/artColors';
import {EmptyState} from './EmptyState';

/** The EmptyState of a list whose records could not be pulled. Its action is Retry. */
export function FirstPullFailure(emptyStateProps) {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const retryAction = {label: t('retry'), icon: RefreshCw, onPress: () => dispatch(refreshUserData())};

    return <EmptyState icon={CloudAlert} color={ART_COLORS.orange} action={retryAction} {...emptyStateProps} />;
}
