import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {SearchField} from 'app/components/SearchField';
import {useRefreshControl} from 'app/hooks/useRefreshControl';
import {useTheme} from 'app/theme/ThemeProvider';
import {GAP, SCREEN_MARGIN} from 'app/theme/tokens';
import {HiddenAuthorsSheet} from '../moderation/HiddenAuthorsSheet';
import {NoPublishedRosters} from './NoPublishedRosters';
import {PublishedList} from './PublishedList';
import {usePublishedRosters} from './usePublishedRosters';

/** The Published tab. `onOpenRoster` receives a share slug. */
export function PublishedRosters({listRef, isFocused, onOpenRoster, onShowMyRosters}) {
    const {t} = useTranslation('sharing');
    const {colors, isLargeText} = useTheme();
    const [queryText, setQueryText] = useState('');
    const search = usePublishedRosters(queryText, isFocused);
    const refreshControl = useRefreshControl(() => search.refetch({refetchCachedPages: false}));
    const hasRosters = search.rosters.length > 0;
    const [isHiddenAuthorsOpen, setIsHiddenAuthorsOpen] = useState(false);
    const openHiddenAuthors = () => setIsHiddenAuthorsOpen(true);

    return (
        <>
            <View style={styles.searchField}>
                <SearchField
                    aria-label={t('published.search')}
                    placeholder={t(isLargeText ? 'published.shortSearchPlaceholder' : 'published.searchPlaceholder')}
                    value={queryText}
                    onChangeText={setQueryText}
                    trailing={
                        hasRosters &&
                        search.isSearching && <ActivityIndicator aria-label={t('common:loading')} color={colors.textSecondary} style={styles.spinner} />
                    }
                />
            </View>
            {hasRosters ? (
                <PublishedList
                    listRef={listRef}
                    search={search}
                    refreshControl={refreshControl}
                    onOpenRoster={onOpenRoster}
                    onOpenHiddenAuthors={openHiddenAuthors}
                />
            ) : (
                <ScreenScrollView refreshControl={refreshControl}>
                    <NoPublishedRosters
                        search={search}
                        onClearSearch={() => setQueryText('')}
                        onShowMyRosters={onShowMyRosters}
                        onOpenHiddenAuthors={openHiddenAuthors}
                    />
                </ScreenScrollView>
            )}
            <HiddenAuthorsSheet isOpen={isHiddenAuthorsOpen} onClose={() => setIsHiddenAuthorsOpen(false)} />
        </>
    );
}

const styles = StyleSheet.create({
    searchField: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: GAP},
    spinner: {marginRight: GAP},
});
