import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import {EmptyState} from 'app/components/EmptyState';
import {RosterListSkeleton} from 'app/screens/rosters/parts/RosterListSkeleton';
import {ART_COLORS} from 'server/domain/artColors';
import {LoadFailure} from '../LoadFailure';
import {HiddenAuthorsBanner} from '../moderation/HiddenAuthorsBanner';

/** Explains why `search`, the result of `usePublishedRosters`, has no rosters. */
export function NoPublishedRosters({search: {query, error, isFetching, hasHiddenRosters, refetch}, onClearSearch, onShowMyRosters, onOpenHiddenAuthors}) {
    const {t} = useTranslation('sharing');
    const isSearch = query !== '';
    const myRostersAction = {label: t('published.emptyAction'), onPress: onShowMyRosters};

    if (isFetching) {
        return <RosterListSkeleton />;
    }
    if (error) {
        return <LoadFailure isCompact keyPrefix="published" error={error} onRetry={refetch} />;
    }
    if (hasHiddenRosters) {
        return (
            <>
                <HiddenAuthorsBanner onPress={onOpenHiddenAuthors} />
                <EmptyState
                    isCompact
                    icon={EyeOff}
                    title={t('published.hiddenTitle')}
                    message={t(isSearch ? 'published.hiddenMatchesMessage' : 'published.hiddenMessage')}
                    action={isSearch ? {label: t('common:clearSearch'), onPress: onClearSearch} : myRostersAction}
                />
            </>
        );
    }
    if (isSearch) {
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
            action={myRostersAction}
        />
    );
}
