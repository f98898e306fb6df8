import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {PanelItem} from 'app/components/PanelItem';
import {RecyclerList} from 'app/components/RecyclerList';
import {EntryResultRow} from 'app/components/search/EntryResultRow';
import {RulesResultRow} from 'app/components/search/RulesResultRow';
import {SectionHeader} from 'app/components/SectionHeader';
import {TextButton} from 'app/components/TextButton';
import {addRecentSearch} from 'app/store/browseSlice';
import {SCREEN_MARGIN, THUMBNAIL_SIZE} from 'app/theme/tokens';
import {AffiliationResultRow} from './AffiliationResultRow';
import {createResultItems} from './createResultItems';
import {ErrataResultRow} from './ErrataResultRow';

const getItemKey = ({key}) => key;
const getItemType = ({type}) => type;

/** Search results in sections. It returns to the top whenever `searchKey` changes. */
export function ResultList({listRef, results, queryText, searchKey, footer, onOpenEntry, onOpenAffiliation, onOpenErrata, onOpenRule}) {
    const {t} = useTranslation('catalog');
    const dispatch = useDispatch();
    const [expandedSearchKey, setExpandedSearchKey] = useState(null);
    const isExpanded = expandedSearchKey === searchKey;
    const items = useMemo(() => createResultItems(results, isExpanded), [results, isExpanded]);

    useEffect(() => {
        listRef.current.scrollToOffset({offset: 0, animated: false});
    }, [listRef, searchKey]);

    function finishSearch() {
        Keyboard.dismiss();
        dispatch(addRecentSearch(queryText));
    }

    function openEntry(entry, cardId) {
        const openedEntry = {...entry, cardId};
        finishSearch();
        onOpenEntry(
            openedEntry,
            items.filter((item) => item.cardId).map((item) => (item === entry ? openedEntry : item)),
        );
    }

    function openAffiliation(affiliationId) {
        finishSearch();
        onOpenAffiliation(affiliationId);
    }

    function openErrata(cardId) {
        finishSearch();
        onOpenErrata(cardId);
    }

    function renderRow(item) {
        switch (item.type) {
            case 'expander':
                return <TextButton label={t('search.showMore', {count: item.hiddenCount})} onPress={() => setExpandedSearchKey(searchKey)} />;
            case 'affiliation':
                return <AffiliationResultRow affiliation={item.affiliation} queryText={queryText} onPress={() => openAffiliation(item.affiliation.id)} />;
            case 'errata':
                return <ErrataResultRow errata={item.errata} entry={item.entry} queryText={queryText} onPress={() => openErrata(item.errata.cardId)} />;
            case 'rules':
            case 'cheatsheet':
            case 'term':
                return <RulesResultRow item={item} queryText={queryText} tileSize={THUMBNAIL_SIZE} onOpen={finishSearch} onOpenRule={onOpenRule} />;
            default:
                return <EntryResultRow testID="search-result" entry={item} queryText={queryText} hasTypeLabel onPress={openEntry} />;
        }
    }

    function renderItem({item, index}) {
        if (item.type === 'header') {
            return <SectionHeader title={t(`search.sections.${item.key}`)} style={index > 0 && styles.laterHeader} />;
        }
        return (
            <PanelItem isFirst={items[index - 1].type === 'header'} isLast={(items[index + 1]?.type ?? 'header') === 'header'}>
                {renderRow(item)}
            </PanelItem>
        );
    }

    return (
        <RecyclerList
            ref={listRef}
            data={items}
            renderItem={renderItem}
            keyExtractor={getItemKey}
            getItemType={getItemType}
            ListFooterComponent={footer}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN},
    laterHeader: {paddingTop: 16},
});
