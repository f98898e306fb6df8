import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'app/components/Banner';
import {EmptyState} from 'app/components/EmptyState';
import {NoOwnedMatches} from 'app/components/filters/NoOwnedMatches';
import {OwnedOnlyChip} from 'app/components/filters/OwnedOnlyChip';
import {useOwnedFilter} from 'app/components/filters/useOwnedFilter';
import {PanelItem} from 'app/components/PanelItem';
import {RecyclerList} from 'app/components/RecyclerList';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {SectionHeader} from 'app/components/SectionHeader';
import {useRefreshControl} from 'app/hooks/useRefreshControl';
import {markCardsSeen, selectCardChanges} from 'app/store/lastSeenSlice';
import {syncCatalog} from 'app/sync/syncCatalog';
import {GAP, SCREEN_MARGIN} from 'app/theme/tokens';
import {formatCalendarDate} from 'core/catalog/calendarDate';
import {ChangeRow} from './ChangeRow';

/** Returns the list items of one section. The unseen section has a null `date`. */
function createSectionItems(date, changes) {
    const header = {key: date ?? 'unseen', type: 'header', date, cards: uniq(changes.map(({card}) => card))};
    const rows = changes.map((change, index) => ({
        key: change.key,
        type: 'change',
        change,
        isUnseen: date === null,
        isFirst: index === 0,
        isLast: index === changes.length - 1,
    }));

    return rows.length > 0 ? [header, ...rows] : [];
}

/** The unseen changes, then all other errata under their dates. */
export function ChangeList({onBack, onOpenCard}) {
    const {t} = useTranslation('cards');
    const dispatch = useDispatch();
    const insets = useSafeAreaInsets();
    const refreshControl = useRefreshControl(() => dispatch(syncCatalog()));
    const {unseenChanges, dateGroups} = useSelector(selectCardChanges);
    const {isOwnedOnly, isEntryListed, toggleOwnedOnly} = useOwnedFilter();
    const sections = [{date: null, changes: unseenChanges}, ...dateGroups];
    const changeCount = sumBy(sections, 'changes.length');
    const items = sections.flatMap(({date, changes}) =>
        createSectionItems(
            date,
            changes.filter(({entry}) => isEntryListed(entry)),
        ),
    );

    function handleChangePress({card}) {
        onOpenCard(
            card.id,
            items.flatMap(({change}) => change?.card.id ?? []),
        );
    }

    function renderSectionHeader({date, cards}) {
        if (date === null) {
            const action = {label: t('whatChanged.markAllSeen'), onPress: () => dispatch(markCardsSeen(cards))};
            return <SectionHeader title={t('whatChanged.unseen')} action={action} style={styles.sectionHeader} />;
        }
        return <SectionHeader title={formatCalendarDate(date)} detail={t('common:entry.cardCount', {count: cards.length})} style={styles.sectionHeader} />;
    }

    function renderChange({change, isUnseen, isFirst, isLast}) {
        return (
            <PanelItem isFirst={isFirst} isLast={isLast}>
                <ChangeRow change={change} isUnseen={isUnseen} onPress={() => handleChangePress(change)} />
            </PanelItem>
        );
    }

    if (changeCount === 0) {
        return (
            <ScreenScrollView hasBottomInset refreshControl={refreshControl}>
                <EmptyState
                    icon={RotateCcwClock}
                    title={t('whatChanged.emptyTitle')}
                    message={t('whatChanged.emptyMessage')}
                    action={{label: t('common:goBack'), onPress: onBack}}
                />
            </ScreenScrollView>
        );
    }

    const listHeader = (
        <View style={styles.listHeader}>
            {unseenChanges.length === 0 && <Banner tone="success" icon={CircleCheck} message={t('whatChanged.caughtUp')} />}
            <OwnedOnlyChip isChecked={isOwnedOnly} onPress={toggleOwnedOnly} />
        </View>
    );

    return (
        <RecyclerList
            data={items}
            keyExtractor={({key}) => key}
            getItemType={({type}) => type}
            renderItem={({item}) => (item.type === 'header' ? renderSectionHeader(item) : renderChange(item))}
            refreshControl={refreshControl}
            ListHeaderComponent={listHeader}
            ListEmptyComponent={<NoOwnedMatches hiddenCount={changeCount} onRemoveFilter={toggleOwnedOnly} />}
            contentContainerStyle={{paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + SCREEN_MARGIN}}
        />
    );
}

const styles = StyleSheet.create({
    listHeader: {paddingTop: 4, gap: GAP},
    sectionHeader: {paddingTop: GAP + 4},
});
