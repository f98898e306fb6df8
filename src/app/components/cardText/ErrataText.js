import {memo} from 'react';
import {diffCardText} from 'core/cardText/diffCardText';
import {bindNumbersToSymbols} from 'core/cardText/paragraphs';
import {CardText} from './CardText';
import {TokenText} from './TokenText';

/** The text of an errata entry, as a word-level diff when its previous wording is known. */
export const ErrataText = memo(function ErrataTextContent({errata: {text, previousText}}) {
    return previousText ? <TokenText tokens={diffCardText(previousText, bindNumbersToSymbols(text))} /> : <CardText text={text} />;
});
