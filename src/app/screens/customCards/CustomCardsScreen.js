import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'app/components/Button';
import {EmptyState} from 'app/components/EmptyState';
import {FirstPullFailure} from 'app/components/FirstPullFailure';
import {PanelItem} from 'app/components/PanelItem';
import {RecyclerList} from 'app/components/RecyclerList';
import {Screen} from 'app/components/Screen';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {NoMatches} from 'app/components/search/NoMatches';
import {SearchField} from 'app/components/SearchField';
import {SkeletonList} from 'app/components/SkeletonList';
import {StackHeader} from 'app/components/StackHeader';
import {Text} from 'app/components/Text';
import {useRefreshControl} from 'app/hooks/useRefreshControl';
import {selectCustomEntriesWithDrafts} from 'app/store/customCardSelectors';
import {selectFirstPullStatus} from 'app/store/syncStatusSlice';
import {refreshUserData} from 'app/sync/syncThunks';
import {SCREEN_MARGIN} from 'app/theme/tokens';
import {searchEntries} from 'core/search/searchEntries';
import {ART_COLORS} from 'server/domain/artColors';
import {CustomCardRow} from './CustomCardRow';

/** A shorter list fits on the screen. */
const MIN_CARD_COUNT_FOR_SEARCH = 8;

export function CustomCardsScreen({onBack, onCreateCard, onOpenEntry, onEditCard}) {
    const {t} = useTranslation('customCards');
    const dispatch = useDispatch();
    const insets = useSafeAreaInsets();
    const allEntries = useSelector(selectCustomEntriesWithDrafts);
    const firstPullStatus = useSelector(selectFirstPullStatus);
    const refreshControl = useRefreshControl(() => dispatch(refreshUserData()));
    const [queryText, setQueryText] = useState('');
    const entries = searchEntries(allEntries, queryText);

    const renderRow = ({item: entry, index}) => (
        <PanelItem isFirst={index === 0} isLast={index === entries.length - 1}>
            <CustomCardRow entry={entry} queryText={queryText} onOpenEntry={onOpenEntry} onEditCard={onEditCard} />
        </PanelItem>
    );

    function renderEmptyState() {
        if (allEntries.length > 0) {
            return <NoMatches queryText={queryText} onClearSearch={() => setQueryText('')} />;
        }
        if (firstPullStatus === 'loading') {
            return <SkeletonList />;
        }
        if (firstPullStatus === 'failed') {
            return <FirstPullFailure title={t('list.failedTitle')} message={t('list.failedMessage')} />;
        }
        const action = {label: t('list.emptyAction'), icon: Plus, onPress: onCreateCard};
        return <EmptyState icon={PencilRuler} color={ART_COLORS.orange} title={t('list.emptyTitle')} message={t('list.emptyMessage')} action={action} />;
    }

    return (
        <Screen>
            <StackHeader title={t('title')} onBack={onBack}>
                <Button isCompact icon={Plus} label={t('list.new')} onPress={onCreateCard} style={styles.newButton} />
            </StackHeader>
            {(allEntries.length >= MIN_CARD_COUNT_FOR_SEARCH || queryText !== '') && (
                <SearchField placeholder={t('list.search')} value={queryText} onChangeText={setQueryText} style={styles.searchField} />
            )}
            {entries.length === 0 ? (
                <ScreenScrollView hasBottomInset refreshControl={refreshControl}>
                    {renderEmptyState()}
                </ScreenScrollView>
            ) : (
                <RecyclerList
                    data={entries}
                    keyExtractor={(entry) => entry.key}
                    renderItem={renderRow}
                    ListFooterComponent={
                        <Text variant="caption" color="textSecondary" style={styles.hint}>
                            {t('list.hint')}
                        </Text>
                    }
                    refreshControl={refreshControl}
                    contentContainerStyle={[styles.list, {paddingBottom: insets.bottom}]}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    newButton: {marginRight: 8},
    searchField: {marginHorizontal: SCREEN_MARGIN, marginVertical: 6},
    list: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 6},
    hint: {padding: SCREEN_MARGIN, textAlign: 'center'},
});
