import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectGlossaryTerm} from 'app/store/cardSelectors';
import {Sheet} from '../Sheet';
import {GlossaryContext} from './GlossaryContext';
import {GlossaryDefinition} from './GlossaryDefinition';

/** Lets its children open a term in the glossary sheet. A term inside a definition opens in the same sheet, with a way back. */
export function GlossaryProvider({onOpenRule, onOpenMentions, children}) {
    const {t} = useTranslation('cards');
    const [termIdStack, setTermIdStack] = useState([]);
    const scrollRef = useRef(null);
    const glossaryTerm = useSelector((state) => selectGlossaryTerm(state, termIdStack[termIdStack.length - 1]));

    const openTerm = useCallback((termId) => setTermIdStack([termId]), []);
    const pushTerm = useCallback((termId) => setTermIdStack((termIds) => [...termIds, termId]), []);
    const popTerm = () => setTermIdStack((termIds) => termIds.slice(0, -1));
    const closeSheet = () => setTermIdStack([]);

    useEffect(() => {
        if (glossaryTerm) {
            scrollRef.current?.scrollTo({y: 0, animated: false});
        }
    }, [glossaryTerm]);

    function handleOpenRule(rulesLocation) {
        closeSheet();
        onOpenRule(rulesLocation);
    }

    function handleOpenMentions() {
        closeSheet();
        onOpenMentions(glossaryTerm.id);
    }

    return (
        <>
            <GlossaryContext value={openTerm}>{children}</GlossaryContext>
            <Sheet isOpen={glossaryTerm !== undefined} label={t('glossary.title')} scrollRef={scrollRef} onClose={closeSheet}>
                {glossaryTerm && (
                    <GlossaryContext value={pushTerm}>
                        <GlossaryDefinition
                            glossaryTerm={glossaryTerm}
                            onBack={termIdStack.length > 1 ? popTerm : undefined}
                            onOpenRule={handleOpenRule}
                            onOpenMentions={handleOpenMentions}
                        />
                    </GlossaryContext>
                )}
            </Sheet>
        </>
    );
}
