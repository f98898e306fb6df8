import BookA from 'lucide-react-native/icons/book-a';
import Bookmark from 'lucide-react-native/icons/bookmark';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CatalogGate} from 'app/components/CatalogGate';
import {IconButton} from 'app/components/IconButton';
import {Screen} from 'app/components/Screen';
import {SearchField} from 'app/components/SearchField';
import {StatusBanner} from 'app/components/StatusBanner';
import {TabHeader} from 'app/components/TabHeader';
import {useBackHandler} from 'app/hooks/useBackHandler';
import {useIsScreenFocused} from 'app/providers/ScreenFocusContext';
import {useTheme} from 'app/theme/ThemeProvider';
import {GAP, SCREEN_MARGIN} from 'app/theme/tokens';
import {RulesOverview} from './RulesOverview';
import {RulesSearchResults} from './RulesSearchResults';
import {RulesSkeleton} from './RulesSkeleton';

export function RulesScreen({scrollRef, onOpenRule, onOpenBookmarks, onOpenCheatsheets, onOpenGlossary}) {
    const {t} = useTranslation('rules');
    const [queryText, setQueryText] = useState('');
    const {isLargeText} = useTheme();
    const isFocused = useIsScreenFocused();
    const clearSearch = () => setQueryText('');

    useBackHandler(queryText !== '' && isFocused, clearSearch);

    return (
        <Screen>
            <TabHeader title={t('common:tabs.Rules')}>
                <IconButton variant="raised" icon={Bookmark} label={t('bookmarks.title')} onPress={onOpenBookmarks} />
                <IconButton variant="raised" icon={BookA} label={t('glossary.title')} onPress={onOpenGlossary} />
            </TabHeader>
            <StatusBanner />
            <CatalogGate skeleton={<RulesSkeleton />}>
                <SearchField
                    value={queryText}
                    onChangeText={setQueryText}
                    placeholder={t(isLargeText ? 'home.searchShort' : 'home.search')}
                    style={styles.searchField}
                />
                {queryText.trim() === '' ? (
                    <RulesOverview
                        scrollRef={scrollRef}
                        onOpenRule={onOpenRule}
                        onOpenBookmarks={onOpenBookmarks}
                        onOpenCheatsheets={onOpenCheatsheets}
                        onOpenGlossary={onOpenGlossary}
                    />
                ) : (
                    <RulesSearchResults listRef={scrollRef} queryText={queryText} onOpenRule={onOpenRule} onClearSearch={clearSearch} />
                )}
            </CatalogGate>
        </Screen>
    );
}

const styles = StyleSheet.create({
    searchField: {marginHorizontal: SCREEN_MARGIN, marginBottom: GAP},
});
