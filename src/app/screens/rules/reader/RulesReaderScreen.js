import BookX from 'lucide-react-native/icons/book-x';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from 'app/components/EmptyState';
import {Screen} from 'app/components/Screen';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {StackHeader} from 'app/components/StackHeader';
import {selectRulesDocument} from 'app/store/rulesSelectors';
import {DocumentReader} from './DocumentReader';

/** Shows a chapter or a cheatsheet. `readerProps` are those of DocumentReader. */
export function RulesReaderScreen({documentId, onBack, ...readerProps}) {
    const {t} = useTranslation('rules');
    const rulesDocument = useSelector((state) => selectRulesDocument(state, documentId));

    return (
        <Screen>
            {rulesDocument ? (
                <DocumentReader rulesDocument={rulesDocument} onBack={onBack} {...readerProps} />
            ) : (
                <>
                    <StackHeader onBack={onBack} />
                    <ScreenScrollView>
                        <EmptyState
                            icon={BookX}
                            title={t('reader.missingTitle')}
                            message={t('reader.missingMessage')}
                            action={{label: t('reader.goBack'), onPress: onBack}}
                        />
                    </ScreenScrollView>
                </>
            )}
        </Screen>
    );
}
