import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useSelector} from 'react-redux';
import {useShowToast} from 'app/providers/ToastProvider';
import {selectGlossaryIndex} from 'app/store/cardSelectors';
import {selectCatalog} from 'app/store/catalogSlice';
import {selectReaderTextScale} from 'app/store/readingSlice';
import {selectChapterNumber} from 'app/store/rulesSelectors';
import {selectTextScale, selectThemePreference} from 'app/store/settingsSlice';
import {ThemeProvider} from 'app/theme/ThemeProvider';
import {createTermLinker} from 'core/rules/createTermLinker';
import {parseRulesDocument} from 'core/rules/parseRulesDocument';
import {resolveRulesLink} from 'core/rules/resolveRulesLink';
import {DocumentContext} from '../markdown/markdownContexts';

/** Gives the blocks of a document their links, their glossary terms and a theme at the reader's text size. */
export function DocumentProvider({rulesDocument, onOpenCard, onOpenRule, children}) {
    const {t} = useTranslation('rules');
    const showToast = useShowToast();
    const catalog = useSelector(selectCatalog);
    const glossaryIndex = useSelector(selectGlossaryIndex);
    const chapterNumber = useSelector((state) => selectChapterNumber(state, rulesDocument));
    const themePreference = useSelector(selectThemePreference);
    const textScale = useSelector((state) => selectTextScale(state) * selectReaderTextScale(state));
    const currentMatchRef = useRef(null);

    const documentContext = useMemo(() => {
        function handleOpenLink({type, cardId, documentId, headingSlug, url}) {
            if (type === 'card') {
                onOpenCard(cardId);
            } else if (type === 'rules') {
                onOpenRule({documentId, headingSlug});
            } else {
                Linking.openURL(url).catch(() => showToast({message: t('reader.linkFailed'), tone: 'error'}));
            }
        }

        return {
            rulesDocument,
            parsedDocument: parseRulesDocument(rulesDocument),
            chapterNumber,
            currentMatchRef,
            linkSectionTerms: createTermLinker(glossaryIndex),
            resolveLink: (href) => resolveRulesLink(href, catalog, rulesDocument.id),
            onOpenLink: handleOpenLink,
        };
    }, [catalog, chapterNumber, glossaryIndex, onOpenCard, onOpenRule, rulesDocument, showToast, t]);

    return (
        <ThemeProvider themePreference={themePreference} textScale={textScale}>
            <DocumentContext value={documentContext}>{children}</DocumentContext>
        </ThemeProvider>
    );
}
