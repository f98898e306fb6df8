import BookA from 'lucide-react-native/icons/book-a';
import Bookmark from 'lucide-react-native/icons/bookmark';
import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CatalogGate} from 'app/components/CatalogGate';
import {IconButton} from 'app/components/IconButton';
import {Screen} from 'app/components/Screen';
import {SearchField} from 'app/components/SearchField';
import {StatusBanner} from 'app/components/StatusBanner';
import {TabHeader} from 'app/components/TabHeader';
import {GAP, SCREEN_MARGIN} from 'app/theme/tokens';
import {RulesOverview} from './RulesOverview';
import {RulesSearchResults} from './RulesSearchResults';
import {RulesSkeleton} from './RulesSkeleton';

export function RulesScreen({scrollRef, onOpenRule, onOpenBookmarks, onOpenCheatsheets, onOpenGlossary}) {
    const {t} = useTranslation('rules');
    const [queryText, setQueryText] = useState('');
    const deferredQueryText = useDeferredValue(queryText);

    return (
        <Screen>
            <TabHeader title={t('common:tabs.Rules')}>
                <IconButton variant="raised" icon={Bookmark} label={t('bookmarks.title')} onPress={onOpenBookmarks} />
                <IconButton variant="raised" icon={BookA} label={t('glossary.title')} onPress={onOpenGlossary} />
            </TabHeader>
            <StatusBanner />
            <CatalogGate skeleton={<RulesSkeleton />}>
                <SearchField value={queryText} onChangeText={setQueryText} placeholder={t('home.search')} style={styles.searchField} />
                {deferredQueryText.trim() === '' ? (
                    <RulesOverview
                        scrollRef={scrollRef}
                        onOpenRule={onOpenRule}
                        onOpenBookmarks={onOpenBookmarks}
                        onOpenCheatsheets={onOpenCheatsheets}
                        onOpenGlossary={onOpenGlossary}
                    />
                ) : (
                    <RulesSearchResults listRef={scrollRef} queryText={deferredQueryText} onOpenRule={onOpenRule} onClearSearch={() => setQueryText('')} />
                )}
            </CatalogGate>
        </Screen>
    );
}

const styles = StyleSheet.create({
    searchField: {marginHorizontal: SCREEN_MARGIN, marginBottom: GAP},
});
