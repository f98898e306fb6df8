import {createStylesHook} from 'app/theme/createStylesHook';
import {FONTS} from 'app/theme/tokens';
import {Span} from '../Span';
import {GameSymbol} from './GameSymbol';
import {GlossaryLink} from './GlossaryLink';

/** One card text token inside a Text of the given `variant`, styled by its `change` if it comes from a diff. */
export function TokenSpan({token, variant}) {
    const changeStyle = useChangeStyles()[token.change];
    const font = token.isBold ? 'bold' : undefined;

    if (token.type === 'term') {
        return (
            <GlossaryLink termId={token.termId} font={font} style={changeStyle}>
                {token.text}
            </GlossaryLink>
        );
    }

    const content = token.type === 'symbol' ? <GameSymbol name={token.symbol} variant={variant} isStruckThrough={token.change === 'removed'} /> : token.text;

    return font || changeStyle ? (
        <Span font={font} style={changeStyle}>
            {content}
        </Span>
    ) : (
        content
    );
}

const useChangeStyles = createStylesHook(({colors, getTintColor}) => ({
    added: {color: colors.success, backgroundColor: getTintColor('success'), fontFamily: FONTS.bold},
    removed: {color: colors.error, backgroundColor: getTintColor('error'), textDecorationLine: 'line-through'},
    different: {color: colors.warning, backgroundColor: getTintColor('warning'), fontFamily: FONTS.semiBold},
}));
