import BookA from 'lucide-react-native/icons/book-a';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {CatalogGate} from 'app/components/CatalogGate';
import {EmptyState} from 'app/components/EmptyState';
import {Screen} from 'app/components/Screen';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {SearchField} from 'app/components/SearchField';
import {StackHeader} from 'app/components/StackHeader';
import {selectGlossaryTermCount} from 'app/store/rulesSelectors';
import {SCREEN_MARGIN} from 'app/theme/tokens';
import {ART_COLORS} from 'server/domain/artColors';
import {GlossaryList} from './GlossaryList';

export function GlossaryScreen({onBack}) {
    const {t} = useTranslation('rules');
    const termCount = useSelector(selectGlossaryTermCount);
    const [queryText, setQueryText] = useState('');

    return (
        <Screen>
            <StackHeader title={t('glossary.title')} onBack={onBack} />
            <CatalogGate>
                {termCount > 0 ? (
                    <>
                        <SearchField value={queryText} onChangeText={setQueryText} placeholder={t('glossary.search')} style={styles.searchField} />
                        <GlossaryList queryText={queryText} onClearSearch={() => setQueryText('')} />
                    </>
                ) : (
                    <ScreenScrollView>
                        <EmptyState
                            icon={BookA}
                            color={ART_COLORS.violet}
                            title={t('glossary.emptyTitle')}
                            message={t('glossary.emptyMessage')}
                            action={{label: t('backToRules'), onPress: onBack}}
                        />
                    </ScreenScrollView>
                )}
            </CatalogGate>
        </Screen>
    );
}

const styles = StyleSheet.create({
    searchField: {marginHorizontal: SCREEN_MARGIN, marginBottom: 4},
});
