import Plus from 'lucide-react-native/icons/plus';
import Swords from 'lucide-react-native/icons/swords';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from 'app/components/EmptyState';
import {FirstPullFailure} from 'app/components/FirstPullFailure';
import {selectFirstPullStatus} from 'app/store/syncStatusSlice';
import {ART_COLORS} from 'server/domain/artColors';
import {RosterListSkeleton} from '../parts/RosterListSkeleton';

/** "No rosters yet" would be untrue before an account's first download ends, so that case has its own states. */
export function NoRosters({onCreate, onImport}) {
    const {t} = useTranslation('rosters');
    const firstPullStatus = useSelector(selectFirstPullStatus);

    if (firstPullStatus === 'loading') {
        return <RosterListSkeleton />;
    }
    if (firstPullStatus === 'failed') {
        return <FirstPullFailure isCompact title={t('list.failedTitle')} message={t('list.failedMessage')} />;
    }
    return (
        <EmptyState
            icon={Swords}
            color={ART_COLORS.blue}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{label: t('newRoster'), icon: Plus, onPress: onCreate}}
            secondaryAction={{label: t('importRoster'), onPress: onImport}}
        />
    );
}
