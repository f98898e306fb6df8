import Layers from 'lucide-react-native/icons/layers';
import PackageOpen from 'lucide-react-native/icons/package-open';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from 'app/components/EmptyState';
import {NoMatches} from 'app/components/search/NoMatches';
import {useUpdateCheckAction} from 'app/hooks/useUpdateCheckAction';
import {selectHasCollection} from 'app/store/collectionSelectors';
import {selectIsFirstPullDone} from 'app/store/syncStatusSlice';
import {hasFilter, OWNED_FILTER} from 'core/browse/filters';
import {ART_COLORS} from 'server/domain/artColors';

/** Explains why a segment lists nothing. Without a `suggestion`, the catalog has no entry of its type. */
export function EmptySegment({segment, suggestion, onRemoveFilters, onOpenCollection}) {
    const {t} = useTranslation('catalog');
    const updateAction = useUpdateCheckAction();
    const hasCollection = useSelector(selectHasCollection);
    const isFirstPullDone = useSelector(selectIsFirstPullDone);

    if (!suggestion) {
        return (
            <EmptyState
                isCompact
                icon={Layers}
                title={t('empty.segmentTitle')}
                message={t('empty.segmentMessage', {kind: t(`kinds.${segment}`)})}
                action={updateAction}
            />
        );
    }
    if (isFirstPullDone && !hasCollection && hasFilter(suggestion.removedFilters, OWNED_FILTER)) {
        return (
            <EmptyState
                isCompact
                icon={PackageOpen}
                color={ART_COLORS.green}
                title={t('empty.collectionTitle')}
                message={t('empty.collectionMessage')}
                action={{label: t('empty.openCollection'), onPress: onOpenCollection}}
                secondaryAction={{label: t('empty.removeOwnedFilter'), onPress: () => onRemoveFilters([OWNED_FILTER])}}
            />
        );
    }
    return <NoMatches suggestion={suggestion} onRemoveFilters={onRemoveFilters} />;
}
