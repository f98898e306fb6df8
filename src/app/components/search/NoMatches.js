import truncate from 'lodash/truncate';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {CollectionDownloadState} from 'app/components/collection/CollectionDownloadState';
import {EmptyState} from 'app/components/EmptyState';
import {describeFilters} from 'app/i18n/describeFilter';
import {selectCatalog} from 'app/store/catalogSlice';
import {selectIsFirstPullDone} from 'app/store/syncStatusSlice';
import {hasFilter, OWNED_FILTER} from 'core/browse/filters';
import {ART_COLORS} from 'server/domain/artColors';

const MAX_QUOTED_QUERY_LENGTH = 32;

/** An empty result and its fix: to remove the filters of `suggestion`, from `suggestFilterRemoval`, or without one to clear the search. */
export function NoMatches({queryText, suggestion, onRemoveFilters, onClearSearch}) {
    const {t} = useTranslation('catalog');
    const catalog = useSelector(selectCatalog);
    const isFirstPullDone = useSelector(selectIsFirstPullDone);

    if (!suggestion) {
        return (
            <EmptyState
                isCompact
                icon={SearchX}
                title={t('empty.searchTitle', {query: truncate(queryText.trim(), {length: MAX_QUOTED_QUERY_LENGTH, omission: '…'})})}
                message={t('empty.searchMessage')}
                action={{label: t('empty.newSearch'), onPress: onClearSearch}}
            />
        );
    }

    const {removedFilters, hiddenCount} = suggestion;
    if (!isFirstPullDone && hasFilter(removedFilters, OWNED_FILTER)) {
        return <CollectionDownloadState secondaryAction={{label: t('empty.removeOwnedFilter'), onPress: () => onRemoveFilters([OWNED_FILTER])}} />;
    }

    const filters = describeFilters(removedFilters, catalog, t);
    return (
        <EmptyState
            isCompact
            icon={SlidersHorizontal}
            color={ART_COLORS.violet}
            title={t('empty.filteredTitle')}
            message={t('filters.matchesWithout', {count: hiddenCount, filters})}
            action={{
                label: removedFilters.length === 1 ? t('filters.remove', {filter: filters}) : t('filters.removeThese'),
                onPress: () => onRemoveFilters(removedFilters),
            }}
        />
    );
}
