import uniqBy from 'lodash/uniqBy';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageSearch from 'lucide-react-native/icons/package-search';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';
import {joinDetails} from 'app/i18n/describeEntry';
import {selectCatalog} from 'app/store/catalogSlice';
import {selectHasCollection, selectIsEntryOwned} from 'app/store/collectionSelectors';
import {findCoveringBoxSets} from 'core/collection/findCoveringBoxSets';
import {EntryRow} from '../EntryRow';
import {Icon} from '../Icon';
import {IconTile} from '../IconTile';
import {ListRow} from '../ListRow';
import {Panel} from '../Panel';
import {Section} from '../Section';

/**
 * Shows which of a resolved roster's `items` the player lacks, grouped by the box sets that hold them.
 * A player who has marked nothing may still own the cards, so the section then starts collapsed and only offers the box sets.
 */
export function MissingItemsSection({items, onOpenEntry}) {
    const {t} = useTranslation('collection');
    const catalog = useSelector(selectCatalog);
    const hasCollection = useSelector(selectHasCollection);
    const [isExpandedOverride, setIsExpandedOverride] = useState(null);
    const isExpanded = isExpandedOverride ?? hasCollection;

    const entries = uniqBy(
        items.filter(({isAvailable, entry}) => isAvailable && !entry.isCustom).map(({entry}) => entry),
        'key',
    );
    const missingEntries = useSelector((state) => entries.filter((entry) => !selectIsEntryOwned(state, entry)), shallowEqual);
    const {covers, uncoveredEntries} = useMemo(() => findCoveringBoxSets(missingEntries, catalog), [missingEntries, catalog]);

    if (entries.length === 0) {
        return null;
    }

    function describeCovers() {
        if (covers.length === 0) {
            return null;
        }
        const coveredCount = missingEntries.length - uncoveredEntries.length;
        return t(uncoveredEntries.length > 0 ? 'missing.partialCover' : 'missing.fullCover', {count: covers.length, coveredCount});
    }

    function renderRow(entry, subtitle) {
        return <EntryRow key={entry.key} entry={entry} subtitle={subtitle} subtitleLineCount={0} artworkSize={44} hasChevron onPress={onOpenEntry} />;
    }

    const progressText = t('ownedOfTotal', {ownedCount: entries.length - missingEntries.length, totalCount: entries.length});

    return (
        <Section title={t('missing.title')} detail={hasCollection && progressText}>
            {missingEntries.length === 0 ? (
                <Panel>
                    <ListRow leading={<IconTile icon={PackageCheck} color="success" />} title={t('missing.none')} subtitle={t('missing.noneDetail')} />
                </Panel>
            ) : (
                <Panel>
                    <ListRow
                        leading={<IconTile icon={PackageSearch} />}
                        title={hasCollection ? t('missing.count', {count: missingEntries.length}) : t('missing.untracked')}
                        subtitle={describeCovers()}
                        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />}
                        aria-expanded={isExpanded}
                        onPress={() => setIsExpandedOverride(!isExpanded)}
                    />
                    {isExpanded && covers.map((cover) => renderRow(cover.boxSet, t('missing.adds', {names: joinDetails(cover.entries.map(({name}) => name))})))}
                    {isExpanded && uncoveredEntries.map((entry) => renderRow(entry, t('missing.uncovered')))}
                </Panel>
            )}
        </Section>
    );
}
