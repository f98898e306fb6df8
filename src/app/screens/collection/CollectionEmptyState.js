import PackageOpen from 'lucide-react-native/icons/package-open';
import Trophy from 'lucide-react-native/icons/trophy';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {CollectionDownloadState} from 'app/components/collection/CollectionDownloadState';
import {EmptyState} from 'app/components/EmptyState';
import {NoMatches} from 'app/components/search/NoMatches';
import {selectIsFirstPullDone} from 'app/store/syncStatusSlice';
import {ART_COLORS} from 'server/domain/artColors';

const ART_BY_FILTER = {
    all: {icon: PackageOpen, color: ART_COLORS.teal},
    owned: {icon: PackageOpen, color: ART_COLORS.orange},
    missing: {icon: Trophy, color: ART_COLORS.green},
};

/** `hiddenCount` is the number of entries that the ownership filter hides. */
export function CollectionEmptyState({options: {queryText, ownershipFilter}, hiddenCount, onChange}) {
    const {t} = useTranslation('collection');
    const isFirstPullDone = useSelector(selectIsFirstPullDone);
    const hasQuery = queryText.trim() !== '';
    const showAllAction = {label: t('empty.showAll'), onPress: () => onChange({ownershipFilter: 'all'})};

    if (hasQuery && hiddenCount === 0) {
        return <NoMatches queryText={queryText} onClearSearch={() => onChange({queryText: ''})} />;
    }
    if (hiddenCount === 0) {
        return <EmptyState isCompact {...ART_BY_FILTER.all} title={t('empty.all.title')} message={t('empty.all.message')} />;
    }
    if (!isFirstPullDone) {
        return <CollectionDownloadState secondaryAction={showAllAction} />;
    }
    return (
        <EmptyState
            isCompact
            {...ART_BY_FILTER[ownershipFilter]}
            title={hasQuery ? t(`empty.${ownershipFilter}Matches`) : t(`empty.${ownershipFilter}.title`)}
            message={hasQuery ? t('empty.hiddenMatches', {count: hiddenCount}) : t(`empty.${ownershipFilter}.message`)}
            action={showAllAction}
        />
    );
}
