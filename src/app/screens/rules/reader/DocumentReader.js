import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import List from 'lucide-react-native/icons/list';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {IconButton} from 'app/components/IconButton';
import {StackHeader} from 'app/components/StackHeader';
import {selectReadingPosition} from 'app/store/readingSlice';
import {getReaderStart} from 'core/rules/getReaderStart';
import {parseRulesDocument} from 'core/rules/parseRulesDocument';
import {getSectionStart} from 'core/rules/readingPosition';
import {createRulesLocation} from 'core/rules/resolveRulesLink';
import {BookmarkButton} from '../bookmarks/BookmarkButton';
import {KeepAwakeToggle} from '../cheatsheets/KeepAwakeToggle';
import {BlockList} from './BlockList';
import {ContentsSheet} from './ContentsSheet';
import {DocumentProvider} from './DocumentProvider';
import {FindBar} from './FindBar';
import {ReaderFooter} from './ReaderFooter';
import {TextSizeSheet} from './TextSizeSheet';
import {useFindInPage} from './useFindInPage';
import {useIsCompact} from './useIsCompact';
import {useReadingProgress} from './useReadingProgress';

/** Opens at `headingSlug`, at the first match of `queryText` there, or without either at the saved position. */
export function DocumentReader({rulesDocument, headingSlug, queryText, hasBottomInset, onBack, onOpenCard, onOpenRule, onOpenAdjacentRule}) {
    const {t} = useTranslation('rules');
    const store = useStore();
    const parsedDocument = parseRulesDocument(rulesDocument);
    const blockListRef = useRef(null);
    const [start] = useState(() => getReaderStart(parsedDocument, {headingSlug, queryText}, selectReadingPosition(store.getState(), rulesDocument.id)));
    const [isContentsOpen, setIsContentsOpen] = useState(false);
    const [isTextSizeOpen, setIsTextSizeOpen] = useState(false);
    const {currentSection, getCurrentBlockIndex, trackPosition} = useReadingProgress(rulesDocument, start.position);
    const findInPage = useFindInPage(parsedDocument, start, getCurrentBlockIndex);
    const isCheatsheet = rulesDocument.kind === 'cheatsheet';
    const isHeaderFull = useIsCompact() || isCheatsheet;

    function handleSectionSelect(section) {
        setIsContentsOpen(false);
        blockListRef.current.scrollToPosition(getSectionStart(section));
    }

    const textSizeButton = <IconButton icon={ALargeSmall} iconSize={24} label={t('reader.textSize')} onPress={() => setIsTextSizeOpen(true)} />;

    return (
        <>
            <StackHeader title={rulesDocument.title} onBack={onBack}>
                {isCheatsheet ? (
                    <KeepAwakeToggle />
                ) : (
                    <>
                        {!isHeaderFull && textSizeButton}
                        <BookmarkButton location={createRulesLocation(rulesDocument, currentSection)} isForCurrentSection />
                        <IconButton icon={List} label={t('reader.contents')} onPress={() => setIsContentsOpen(true)} />
                    </>
                )}
            </StackHeader>
            <FindBar findInPage={findInPage} idleAction={isHeaderFull && textSizeButton} />
            <DocumentProvider rulesDocument={rulesDocument} onOpenCard={onOpenCard} onOpenRule={onOpenRule}>
                <BlockList
                    ref={blockListRef}
                    initialPosition={start.position}
                    matches={findInPage.matches}
                    currentMatch={findInPage.currentMatch}
                    footer={<ReaderFooter rulesDocument={rulesDocument} hasBottomInset={hasBottomInset} onOpenRule={onOpenAdjacentRule} />}
                    onPositionChange={trackPosition}
                />
            </DocumentProvider>
            <ContentsSheet
                isOpen={isContentsOpen}
                rulesDocument={rulesDocument}
                currentSection={currentSection}
                onSelect={handleSectionSelect}
                onClose={() => setIsContentsOpen(false)}
            />
            <TextSizeSheet isOpen={isTextSizeOpen} onClose={() => setIsTextSizeOpen(false)} />
        </>
    );
}
