import {useContext} from 'react';
import {GameSymbol} from 'app/components/cardText/GameSymbol';
import {GlossaryLink} from 'app/components/cardText/GlossaryLink';
import {Span} from 'app/components/Span';
import {createStylesHook} from 'app/theme/createStylesHook';
import {DocumentContext} from './markdownContexts';

/** The other variants use the condensed fonts, which have one style each. */
const FORMATTABLE_VARIANTS = new Set(['reader', 'body', 'bodyStrong', 'caption']);

function getFont({isBold, isItalic}, regularFont) {
    if (isBold) {
        return isItalic ? 'boldItalic' : 'bold';
    }
    return isItalic ? 'italic' : regularFont;
}

/** One token from `splitTokensAtMatches`, inside a Text of the given `variant`. */
export function MarkdownToken({token, currentMatchStart, variant}) {
    const styles = useStyles();
    const {resolveLink, onOpenLink} = useContext(DocumentContext);
    const link = token.href && resolveLink(token.href);
    const font = FORMATTABLE_VARIANTS.has(variant) ? getFont(token, link ? 'semiBold' : undefined) : undefined;

    const content = token.segments.map(({text, match}, index) => {
        const isSymbol = token.type === 'symbol';
        const child = isSymbol ? <GameSymbol key={index} name={token.symbol} variant={variant} /> : text;
        if (!match) {
            return child;
        }
        const isCurrent = match.start === currentMatchStart;
        // Several symbols are drawn in the accent color, so none stands on it.
        const style = isCurrent && !isSymbol ? styles.currentMatch : styles.match;
        return (
            <Span key={index} testID={isCurrent ? 'current-match' : 'match'} style={style}>
                {child}
            </Span>
        );
    });

    if (token.type === 'term') {
        return (
            <GlossaryLink termId={token.termId} font={font}>
                {content}
            </GlossaryLink>
        );
    }
    if (link) {
        return (
            <Span role="link" font={font} color="link" style={styles.link} onPress={() => onOpenLink(link)}>
                {content}
            </Span>
        );
    }
    return font || token.isStruck ? (
        <Span font={font} style={token.isStruck && styles.struck}>
            {content}
        </Span>
    ) : (
        content
    );
}

const useStyles = createStylesHook(({colors}) => ({
    match: {color: colors.text, backgroundColor: colors.highlight},
    currentMatch: {color: colors.onAccent, backgroundColor: colors.accent},
    link: {textDecorationLine: 'underline'},
    struck: {textDecorationLine: 'line-through'},
}));
