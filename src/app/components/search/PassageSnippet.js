import {Span} from 'app/components/Span';
import {convertToPlainText, parenthesizeTriggerSymbols} from 'core/cardText/parseCardText';
import {createSnippet} from 'core/search/createSnippet';
import {HighlightedText} from './HighlightedText';

/** Goes inside a Text. It shows `title` in bold, then the part of the card text `text` that matches. Either may be empty. */
export function PassageSnippet({title, text, queryText}) {
    return (
        <>
            {Boolean(title) && (
                <Span font="bold">
                    <HighlightedText text={title} queryText={queryText} />
                </Span>
            )}
            {Boolean(title && text) && ': '}
            <HighlightedText {...createSnippet(convertToPlainText(parenthesizeTriggerSymbols(text ?? '')), queryText, title ?? '')} />
        </>
    );
}
