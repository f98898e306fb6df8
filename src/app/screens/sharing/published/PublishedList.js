import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {RecyclerList} from 'app/components/RecyclerList';
import {TextButton} from 'app/components/TextButton';
import {selectIsOnline} from 'app/store/statusSlice';
import {useTheme} from 'app/theme/ThemeProvider';
import {GAP, SCREEN_MARGIN, TOUCH_TARGET_SIZE} from 'app/theme/tokens';
import {HiddenAuthorsBanner} from '../moderation/HiddenAuthorsBanner';
import {RetryBanner} from '../RetryBanner';
import {PublishedRosterCard} from './PublishedRosterCard';

const getSlug = ({slug}) => slug;

/** `search` is the result of `usePublishedRosters`. Nearing the end of the list loads the next page. */
export function PublishedList({listRef, search, refreshControl, onOpenRoster, onOpenHiddenAuthors}) {
    const {t} = useTranslation('sharing');
    const {colors} = useTheme();
    const isOnline = useSelector(selectIsOnline);
    const {rosters, query, hasNextPage, isError, isFetching, isFetchNextPageError, fetchNextPage, refetch} = search;
    const renderCard = useCallback(({item}) => <PublishedRosterCard publishedRoster={item} onOpen={onOpenRoster} />, [onOpenRoster]);

    useEffect(() => {
        listRef.current.scrollToOffset({offset: 0, animated: false});
    }, [listRef, query]);

    function handleEndReached() {
        if (hasNextPage && !isFetching && !isFetchNextPageError) {
            fetchNextPage();
        }
    }

    function renderFooter() {
        if (!hasNextPage) {
            return null;
        }
        if (isFetching) {
            return <ActivityIndicator aria-label={t('common:loading')} color={colors.textSecondary} style={styles.footer} />;
        }
        if (isFetchNextPageError) {
            return <RetryBanner message={t('published.nextPageFailed')} onRetry={fetchNextPage} style={styles.footer} />;
        }
        // The list reports its end only once, which may be during a refresh.
        return <TextButton label={t('published.showMore')} onPress={() => fetchNextPage()} style={styles.footer} />;
    }

    return (
        <>
            {isOnline && isError && !isFetchNextPageError && <RetryBanner message={t('published.refreshFailed')} onRetry={refetch} style={styles.banner} />}
            <RecyclerList
                ref={listRef}
                data={rosters}
                keyExtractor={getSlug}
                renderItem={renderCard}
                ListHeaderComponent={<HiddenAuthorsBanner onPress={onOpenHiddenAuthors} style={styles.header} />}
                ListFooterComponent={renderFooter()}
                onEndReached={handleEndReached}
                onEndReachedThreshold={1}
                refreshControl={refreshControl}
                contentContainerStyle={styles.content}
            />
        </>
    );
}

const styles = StyleSheet.create({
    banner: {marginHorizontal: SCREEN_MARGIN, marginBottom: GAP},
    content: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4},
    header: {marginBottom: GAP},
    footer: {minHeight: TOUCH_TARGET_SIZE, marginBottom: GAP},
});
