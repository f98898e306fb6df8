import uniqBy from 'lodash/uniqBy';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageSearch from 'lucide-react-native/icons/package-search';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import {selectCatalog} from 'app/store/catalogSlice';
import {selectHasCollection, selectIsEntryOwned} from 'app/store/collectionSelectors';
import {GAP} from 'app/theme/tokens';
import {findCoveringBoxSets} from 'core/collection/findCoveringBoxSets';
import {Chip} from '../Chip';
import {ChipGroup} from '../ChipGroup';
import {EntryRow} from '../EntryRow';
import {Icon} from '../Icon';
import {IconTile} from '../IconTile';
import {ListRow} from '../ListRow';
import {Panel} from '../Panel';
import {Section} from '../Section';
import {Text} from '../Text';
import {formatNames} from './formatNames';

/**
 * Shows which of a resolved roster's `items` the player lacks, and the box sets that hold them.
 * Without a collection every item is missing, so the section then starts collapsed.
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

    function renderCover({boxSet, entries: coveredEntries}) {
        const subtitle = t('missing.adds', {names: formatNames(coveredEntries, t)});
        return <EntryRow key={boxSet.key} entry={boxSet} subtitle={subtitle} subtitleLineCount={3} artworkSize={44} hasChevron onPress={onOpenEntry} />;
    }

    return (
        <Section title={t('missing.title')} detail={t('ownedOfTotal', {ownedCount: entries.length - missingEntries.length, totalCount: entries.length})}>
            {missingEntries.length === 0 ? (
                <Panel>
                    <ListRow leading={<IconTile icon={PackageCheck} color="success" />} title={t('missing.none')} subtitle={t('missing.noneDetail')} />
                </Panel>
            ) : (
                <Panel>
                    <ListRow
                        leading={<IconTile icon={PackageSearch} />}
                        title={t('missing.count', {count: missingEntries.length})}
                        subtitle={describeCovers()}
                        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />}
                        aria-expanded={isExpanded}
                        onPress={() => setIsExpandedOverride(!isExpanded)}
                    />
                    {isExpanded && (
                        <ChipGroup style={styles.chips}>
                            {missingEntries.map((entry) => (
                                <Chip key={entry.key} label={entry.name} dotColor={entry.color} onPress={() => onOpenEntry(entry)} />
                            ))}
                        </ChipGroup>
                    )}
                    {isExpanded && covers.map(renderCover)}
                    {isExpanded && uncoveredEntries.length > 0 && (
                        <Text variant="caption" color="textSecondary" style={styles.uncovered}>
                            {t('missing.uncovered', {names: formatNames(uncoveredEntries, t)})}
                        </Text>
                    )}
                </Panel>
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    chips: {paddingHorizontal: GAP, paddingVertical: 8},
    uncovered: {padding: GAP},
});
