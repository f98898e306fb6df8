import {splitByRanges} from 'core/search/matchRanges';

function splitToken(token, tokenStart, matches) {
    const overlappingMatches = matches.filter(({start, end}) => start < tokenStart + token.text.length && end > tokenStart);
    if (token.type === 'symbol' || overlappingMatches.length === 0) {
        return [{text: token.text, match: overlappingMatches[0]}];
    }
    const ranges = overlappingMatches.map(({start, end}) => ({start: Math.max(0, start - tokenStart), end: end - tokenStart}));
    return splitByRanges(token.text, ranges).map(({text, isMatch}) => ({text, match: isMatch ? overlappingMatches.shift() : undefined}));
}

/**
 * Adds `segments` to each token of a text node: its text, cut where one of the node's `matches` starts or ends. A symbol is never cut.
 *
 * @param {import('./pageMatches').PageMatch[]} matches
 * @returns {(import('./markdown/textNodes').RulesToken & {segments: {text: string, match?: import('./pageMatches').PageMatch}[]})[]}
 */
export function splitTokensAtMatches(tokens, matches) {
    let tokenStart = 0;
    return tokens.map((token) => {
        const segments = splitToken(token, tokenStart, matches);
        tokenStart += token.text.length;
        return {...token, segments};
    });
}
