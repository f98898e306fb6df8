import {memo} from 'react';
import {useSelector} from 'react-redux';
import {selectGlossaryIndex} from 'app/store/cardSelectors';
import {markDifferentWords} from 'core/cardText/diffCardText';
import {linkGlossaryTerms} from 'core/cardText/glossaryLinks';
import {bindNumbersToSymbols} from 'core/cardText/paragraphs';
import {parseCardText} from 'core/cardText/parseCardText';
import {TokenText} from './TokenText';

/**
 * Card text with its symbols drawn and the first mention of each glossary term, other than `excludedTermId`, linked.
 * With `comparedText`, the words that differ from it are highlighted.
 */
export const CardText = memo(function CardTextContent({text, comparedText, excludedTermId, variant}) {
    const glossaryIndex = useSelector(selectGlossaryIndex);
    const markup = bindNumbersToSymbols(text);
    const tokens = comparedText === undefined ? parseCardText(markup) : markDifferentWords(markup, comparedText);

    return <TokenText tokens={linkGlossaryTerms(tokens, glossaryIndex, new Set([excludedTermId]))} variant={variant} />;
});
