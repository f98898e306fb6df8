import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from 'app/components/EmptyState';
import {selectIsOnline} from 'app/store/statusSlice';
import {ART_COLORS} from 'server/domain/artColors';
import {describeSharingError} from './describeSharingError';

/** The offline or error state of a query without data. `keyPrefix` selects the strings: `published` or `viewer`. */
export function LoadFailure({keyPrefix, isCompact, error, onRetry}) {
    const {t} = useTranslation('sharing');
    const isOnline = useSelector(selectIsOnline);
    const action = {label: t('common:retry'), icon: RefreshCw, onPress: () => onRetry()};

    if (!isOnline) {
        return (
            <EmptyState
                isCompact={isCompact}
                icon={CloudOff}
                title={t(`${keyPrefix}.offlineTitle`)}
                message={t(`${keyPrefix}.offlineMessage`)}
                action={action}
            />
        );
    }
    return (
        <EmptyState
            isCompact={isCompact}
            icon={CloudAlert}
            color={ART_COLORS.orange}
            title={t(`${keyPrefix}.failedTitle`)}
            message={describeSharingError(error, t)}
            action={action}
        />
    );
}
