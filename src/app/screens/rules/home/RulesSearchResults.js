import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {PanelItem} from 'app/components/PanelItem';
import {RecyclerList} from 'app/components/RecyclerList';
import {NoMatches} from 'app/components/search/NoMatches';
import {RulesResultRow} from 'app/components/search/RulesResultRow';
import {SectionHeader} from 'app/components/SectionHeader';
import {selectRulesSearchIndex} from 'app/store/rulesSelectors';
import {SCREEN_MARGIN} from 'app/theme/tokens';
import {filterByQuery} from 'core/search/searchItems';

export function RulesSearchResults({listRef, queryText, onOpenRule, onClearSearch}) {
    const {t} = useTranslation('rules');
    const searchIndex = useSelector(selectRulesSearchIndex);
    const items = useMemo(() => filterByQuery(searchIndex, queryText), [searchIndex, queryText]);

    useEffect(() => {
        listRef.current.scrollToTop({animated: false});
    }, [listRef, queryText]);

    const renderItem = ({item, index}) => (
        <PanelItem isFirst={index === 0} isLast={index === items.length - 1}>
            <RulesResultRow item={item} queryText={queryText} onOpenRule={onOpenRule} onOpen={Keyboard.dismiss} />
        </PanelItem>
    );

    return (
        <RecyclerList
            ref={listRef}
            data={items}
            keyExtractor={(item) => item.key}
            renderItem={renderItem}
            ListHeaderComponent={items.length > 0 ? <SectionHeader title={t('search.resultCount', {count: items.length})} /> : null}
            ListEmptyComponent={<NoMatches queryText={queryText} onClearSearch={onClearSearch} />}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN},
});
