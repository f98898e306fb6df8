import {bindNumbersToSymbols} from 'core/cardText/paragraphs';
import {parseSymbols} from 'core/cardText/parseCardText';

/**
 * A card text token with the formats that only rules have. `isTitle` marks the title of a step or the label of a quote.
 *
 * @typedef {import('core/cardText/parseCardText').CardTextToken & {isItalic?: boolean, isStruck?: boolean, isTitle?: boolean, href?: string}} RulesToken
 */

/**
 * A node of the syntax tree that react-native-markdown-display renders. A text node is a leaf with `tokens` and their joined `text`.
 *
 * @typedef {{type: string, key: string, children: RulesNode[], tokens?: RulesToken[], text?: string}} RulesNode
 */

export const LINE_BREAK_TOKEN = {type: 'text', text: '\n'};

const TITLE_SEPARATOR_PATTERN = /^\s*(?:[:.]|[-–—]\s)?\s*/;

export function createTextNode(type, tokens) {
    return {type, children: [], tokens, text: tokens.map((token) => token.text).join('')};
}

/** Splits text at its symbols. A symbol keeps its braces in `text`, where search reads them as word boundaries. */
export function createTokens(text, format) {
    if (!text.includes('{')) {
        return [{type: 'text', text, ...format}];
    }
    return parseSymbols(bindNumbersToSymbols(text)).map((token) => ({...token, ...format, text: token.type === 'symbol' ? `{${token.text}}` : token.text}));
}

/** Removes the spaces that HTML does not display: at either end, after a line break and after another space. */
export function trimTokens(tokens) {
    const trimmedTokens = [];
    let isAfterSpace = true;
    for (const token of tokens) {
        const text = isAfterSpace && token.text[0] === ' ' ? token.text.slice(1) : token.text;
        if (text !== '') {
            trimmedTokens.push(text === token.text ? token : {...token, text});
            isAfterSpace = text.endsWith(' ') || text === '\n';
        }
    }
    while (trimmedTokens.length > 0) {
        const lastToken = trimmedTokens.pop();
        const text = lastToken.text.trimEnd();
        if (text !== '') {
            return [...trimmedTokens, {...lastToken, text}];
        }
    }
    return [];
}

/** Returns the text nodes of a tree in reading order. */
export function getTextNodes(node) {
    return node.tokens ? [node] : node.children.flatMap(getTextNodes);
}

/** Returns the tokens of several trees, one text node to a line. */
export function joinTokens(nodes) {
    return nodes.flatMap(getTextNodes).flatMap(({tokens}, index) => (index === 0 ? tokens : [LINE_BREAK_TOKEN, ...tokens]));
}

function countLeadingBoldTokens(tokens) {
    const firstRegularIndex = tokens.findIndex((token) => !token.isBold);
    return firstRegularIndex === -1 ? tokens.length : firstRegularIndex;
}

/** Returns the bold text that `node` starts with, or an empty string if it is not a paragraph. */
export function getLeadingBoldText(node) {
    const tokens = node?.type === 'paragraph' ? node.tokens : [];
    return createTextNode('paragraph', tokens.slice(0, countLeadingBoldTokens(tokens))).text;
}

/** Marks the leading bold text of a paragraph as its title, and replaces the punctuation after it with a space. */
export function markTitle(paragraph) {
    const titleLength = countLeadingBoldTokens(paragraph.tokens);
    const tokens = paragraph.tokens.map((token, index) => ({...token, isTitle: index < titleLength}));
    tokens[titleLength - 1].text = tokens[titleLength - 1].text.replace(/[:.]?\s*$/, ' ');
    if (titleLength < tokens.length) {
        tokens[titleLength].text = tokens[titleLength].text.replace(TITLE_SEPARATOR_PATTERN, '');
    }
    return createTextNode('paragraph', tokens);
}
