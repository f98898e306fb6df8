import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Chip} from 'app/components/Chip';
import {ChipRow} from 'app/components/ChipRow';
import {useOpenGlossaryTerm} from 'app/components/glossary/GlossaryContext';
import {ListRow} from 'app/components/ListRow';
import {PanelItem} from 'app/components/PanelItem';
import {RecyclerList} from 'app/components/RecyclerList';
import {HighlightedText} from 'app/components/search/HighlightedText';
import {NoMatches} from 'app/components/search/NoMatches';
import {useSnippetLineCount} from 'app/components/search/useSnippetLineCount';
import {SectionHeader} from 'app/components/SectionHeader';
import {selectGlossarySearchIndex} from 'app/store/rulesSelectors';
import {GAP, SCREEN_MARGIN} from 'app/theme/tokens';
import {groupByInitial} from 'core/rules/glossary';
import {createSnippet} from 'core/search/createSnippet';
import {filterByQuery} from 'core/search/searchItems';

function createGroupRows(title, items) {
    const termRows = items.map((item, index) => ({...item, isFirst: index === 0, isLast: index === items.length - 1}));
    return items.length > 0 ? [{type: 'header', key: title, title}, ...termRows] : [];
}

/** Every term under its initial, or the matches of `queryText`, best first. */
export function GlossaryList({queryText, onClearSearch}) {
    const {t} = useTranslation('rules');
    const openGlossaryTerm = useOpenGlossaryTerm();
    const snippetLineCount = useSnippetLineCount();
    const searchIndex = useSelector(selectGlossarySearchIndex);
    const listRef = useRef(null);
    const isSearching = queryText.trim() !== '';

    const rows = useMemo(() => {
        const matches = filterByQuery(searchIndex, queryText);
        return isSearching
            ? createGroupRows(t('search.resultCount', {count: matches.length}), matches)
            : groupByInitial(matches).flatMap(({initial, items}) => createGroupRows(initial, items));
    }, [searchIndex, queryText, isSearching, t]);

    useEffect(() => {
        listRef.current.scrollToTop({animated: false});
    }, [queryText]);

    function renderInitial({type, title}, index) {
        const handlePress = () => listRef.current.scrollToIndex({index, animated: false});
        return type === 'header' && <Chip key={title} label={title} aria-label={t('glossary.jumpTo', {initial: title})} onPress={handlePress} />;
    }

    function renderRow({item: row}) {
        if (row.type === 'header') {
            return <SectionHeader title={row.title} style={styles.header} />;
        }
        return (
            <PanelItem isFirst={row.isFirst} isLast={row.isLast}>
                <ListRow
                    title={<HighlightedText text={row.name} queryText={queryText} />}
                    subtitle={<HighlightedText {...createSnippet(row.text, queryText, row.name)} />}
                    subtitleLineCount={snippetLineCount}
                    onPress={() => openGlossaryTerm(row.termId)}
                />
            </PanelItem>
        );
    }

    return (
        <>
            {!isSearching && <ChipRow>{rows.map(renderInitial)}</ChipRow>}
            <RecyclerList
                ref={listRef}
                data={rows}
                keyExtractor={(row) => row.key}
                getItemType={(row) => row.type}
                renderItem={renderRow}
                ListEmptyComponent={<NoMatches queryText={queryText} onClearSearch={onClearSearch} />}
                contentContainerStyle={styles.content}
            />
        </>
    );
}

const styles = StyleSheet.create({
    content: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN},
    header: {paddingTop: GAP},
});
