import Globe from 'lucide-react-native/icons/globe';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import {EmptyState} from 'app/components/EmptyState';
import {RosterListSkeleton} from 'app/screens/rosters/parts/RosterListSkeleton';
import {ART_COLORS} from 'server/domain/artColors';
import {LoadFailure} from '../LoadFailure';

/** Explains why `search`, the result of `usePublishedRosters`, has no rosters. */
export function NoPublishedRosters({search: {query, error, isFetching, refetch}, onClearSearch, onShowMyRosters}) {
    const {t} = useTranslation('sharing');

    if (isFetching) {
        return <RosterListSkeleton />;
    }
    if (error) {
        return <LoadFailure isCompact keyPrefix="published" error={error} onRetry={refetch} />;
    }
    if (query !== '') {
        const clearAction = {label: t('published.noMatchesAction'), onPress: onClearSearch};
        return <EmptyState isCompact icon={SearchX} title={t('published.noMatchesTitle')} message={t('published.noMatchesMessage')} action={clearAction} />;
    }
    return (
        <EmptyState
            isCompact
            icon={Globe}
            color={ART_COLORS.violet}
            title={t('published.emptyTitle')}
            message={t('published.emptyMessage')}
            action={{label: t('published.emptyAction'), onPress: onShowMyRosters}}
        />
    );
}
