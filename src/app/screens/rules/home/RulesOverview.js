import BookA from 'lucide-react-native/icons/book-a';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {IconTile} from 'app/components/IconTile';
import {ListRow} from 'app/components/ListRow';
import {Panel} from 'app/components/Panel';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {Section} from 'app/components/Section';
import {useRefreshControl} from 'app/hooks/useRefreshControl';
import {selectGlossaryTermCount, selectResolvedBookmarks, selectRulebook} from 'app/store/rulesSelectors';
import {syncCatalog} from 'app/sync/syncCatalog';
import {BookmarkList} from '../bookmarks/BookmarkList';
import {CheatsheetGrid} from '../cheatsheets/CheatsheetGrid';
import {ChapterRow} from './ChapterRow';
import {ContinueReadingPanel} from './ContinueReadingPanel';
import {NoRulesState} from './NoRulesState';

const MAX_BOOKMARK_COUNT = 3;

export function RulesOverview({scrollRef, onOpenRule, onOpenBookmarks, onOpenCheatsheets, onOpenGlossary}) {
    const {t} = useTranslation('rules');
    const dispatch = useDispatch();
    const {chapters, cheatsheets} = useSelector(selectRulebook);
    const resolvedBookmarks = useSelector(selectResolvedBookmarks);
    const termCount = useSelector(selectGlossaryTermCount);
    const refreshControl = useRefreshControl(() => dispatch(syncCatalog()));

    if (chapters.length === 0 && cheatsheets.length === 0) {
        return (
            <ScreenScrollView refreshControl={refreshControl}>
                <NoRulesState hasGlossary={termCount > 0} onOpenGlossary={onOpenGlossary} />
            </ScreenScrollView>
        );
    }

    const createSeeAllAction = ({length: count}, onPress) => ({label: t('home.seeAll', {count}), onPress});

    return (
        <ScreenScrollView ref={scrollRef} refreshControl={refreshControl}>
            <ContinueReadingPanel onOpenRule={onOpenRule} />
            {cheatsheets.length > 0 && (
                <Section title={t('cheatsheets.title')} action={createSeeAllAction(cheatsheets, onOpenCheatsheets)}>
                    <CheatsheetGrid cheatsheets={cheatsheets} maxRowCount={1} onOpenRule={onOpenRule} />
                </Section>
            )}
            {resolvedBookmarks.length > 0 && (
                <Section
                    title={t('bookmarks.title')}
                    action={resolvedBookmarks.length > MAX_BOOKMARK_COUNT && createSeeAllAction(resolvedBookmarks, onOpenBookmarks)}>
                    <BookmarkList resolvedBookmarks={resolvedBookmarks.slice(0, MAX_BOOKMARK_COUNT)} subtitleLineCount={1} onOpenRule={onOpenRule} />
                </Section>
            )}
            {chapters.length > 0 && (
                <Section title={t('home.rulebook')}>
                    <Panel>
                        {chapters.map((chapter, index) => (
                            <ChapterRow key={chapter.id} chapter={chapter} chapterNumber={index + 1} onPress={() => onOpenRule({documentId: chapter.id})} />
                        ))}
                    </Panel>
                </Section>
            )}
            {termCount > 0 && (
                <Section title={t('home.reference')}>
                    <Panel>
                        <ListRow
                            leading={<IconTile icon={BookA} />}
                            title={t('glossary.title')}
                            subtitle={t('glossary.termCount', {count: termCount})}
                            hasChevron
                            onPress={onOpenGlossary}
                        />
                    </Panel>
                </Section>
            )}
        </ScreenScrollView>
    );
}
