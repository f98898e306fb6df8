import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Screen} from 'app/components/Screen';
import {UnavailableScreen} from 'app/components/UnavailableScreen';
import {selectRulesDocument} from 'app/store/rulesSelectors';
import {DocumentReader} from './DocumentReader';

/** Shows a chapter or a cheatsheet. `readerProps` are those of DocumentReader. */
export function RulesReaderScreen({documentId, onBack, ...readerProps}) {
    const {t} = useTranslation('rules');
    const rulesDocument = useSelector((state) => selectRulesDocument(state, documentId));

    if (!rulesDocument) {
        return <UnavailableScreen title={t('reader.missingTitle')} message={t('reader.missingMessage')} onBack={onBack} />;
    }
    return (
        <Screen>
            <DocumentReader rulesDocument={rulesDocument} onBack={onBack} {...readerProps} />
        </Screen>
    );
}
