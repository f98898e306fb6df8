import Layers from 'lucide-react-native/icons/layers';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {CardText} from 'app/components/cardText/CardText';
import {EmptyState} from 'app/components/EmptyState';
import {NotFoundView} from 'app/components/entryDetail/NotFoundView';
import {EntryRow} from 'app/components/EntryRow';
import {NoOwnedMatches} from 'app/components/filters/NoOwnedMatches';
import {OwnedOnlyChip} from 'app/components/filters/OwnedOnlyChip';
import {useOwnedFilter} from 'app/components/filters/useOwnedFilter';
import {Panel} from 'app/components/Panel';
import {PanelItem} from 'app/components/PanelItem';
import {RecyclerList} from 'app/components/RecyclerList';
import {Screen} from 'app/components/Screen';
import {SectionHeader} from 'app/components/SectionHeader';
import {StackHeader} from 'app/components/StackHeader';
import {describeEntry, joinDetails} from 'app/i18n/describeEntry';
import {selectEntriesMentioningTerm, selectGlossaryIndex, selectGlossaryTerm} from 'app/store/cardSelectors';
import {selectCatalog} from 'app/store/catalogSlice';
import {GAP, SCREEN_MARGIN} from 'app/theme/tokens';
import {findMentionSourceNames} from 'core/catalog/termMentions';

/** A glossary term's definition above the cards that mention it. */
export function TermMentionsScreen({termId, onBack, onOpenEntry}) {
    const {t} = useTranslation('cards');
    const insets = useSafeAreaInsets();
    const catalog = useSelector(selectCatalog);
    const glossaryIndex = useSelector(selectGlossaryIndex);
    const glossaryTerm = useSelector((state) => selectGlossaryTerm(state, termId));
    const allEntries = useSelector((state) => selectEntriesMentioningTerm(state, termId));
    const {isOwnedOnly, isEntryListed, toggleOwnedOnly} = useOwnedFilter();
    const entries = allEntries.filter(isEntryListed);

    if (!glossaryTerm) {
        return <NotFoundView itemType="term" onBack={onBack} />;
    }

    function describeMention(entry) {
        const sourceNames = findMentionSourceNames(entry.cards[0], glossaryIndex, glossaryTerm).join(', ');
        return entry.type === 'crisis' ? describeEntry(entry, catalog, t) : joinDetails([t(`common:entry.types.${entry.type}`), sourceNames]);
    }

    const renderEntry = ({item: entry, index}) => (
        <PanelItem isFirst={index === 0} isLast={index === entries.length - 1}>
            <EntryRow entry={entry} subtitle={describeMention(entry)} onPress={() => onOpenEntry(entry, entries)} />
        </PanelItem>
    );

    const header = (
        <View style={styles.header}>
            <Panel isPadded>
                <CardText text={glossaryTerm.body} excludedTermId={termId} />
            </Panel>
            {allEntries.length > 0 && <OwnedOnlyChip isChecked={isOwnedOnly} onPress={toggleOwnedOnly} />}
            {entries.length > 0 && <SectionHeader title={t('glossary.mentionCount', {count: entries.length, term: glossaryTerm.term})} />}
        </View>
    );
    const emptyState = (
        <EmptyState
            icon={Layers}
            title={t('glossary.noMentionsTitle')}
            message={t('glossary.noMentionsMessage')}
            action={{label: t('common:goBack'), onPress: onBack}}
        />
    );

    return (
        <Screen>
            <StackHeader title={glossaryTerm.term} onBack={onBack} />
            <RecyclerList
                data={entries}
                keyExtractor={({key}) => key}
                renderItem={renderEntry}
                ListHeaderComponent={header}
                ListEmptyComponent={allEntries.length > 0 ? <NoOwnedMatches hiddenCount={allEntries.length} onRemoveFilter={toggleOwnedOnly} /> : emptyState}
                contentContainerStyle={{paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + SCREEN_MARGIN}}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: {gap: GAP},
});
