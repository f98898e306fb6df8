import {convertTable} from './convertTable';
import {getTextContent, hasDescendant, parseHtml} from './parseHtml';
import {createTextNode, createTokens, getLeadingBoldText, joinTokens, LINE_BREAK_TOKEN, markTitle, trimTokens} from './textNodes';

const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const PARAGRAPH_TAGS = new Set('address article aside caption center dd details div dt figcaption footer header li p section summary title tr'.split(' '));
const CELL_SEPARATOR_TOKEN = {type: 'text', text: ' · '};

const FORMATS_BY_TAG = new Map([
    ['b', {isBold: true}],
    ['strong', {isBold: true}],
    ['i', {isItalic: true}],
    ['em', {isItalic: true}],
    ['s', {isStruck: true}],
    ['del', {isStruck: true}],
]);

/** Most text has nothing to collapse, and `includes` is far faster than a pattern on Hermes. */
function collapseSpaces(text) {
    return text.includes('\n') || text.includes('  ') || text.includes('\t') ? text.replace(/[\t\n ]+/g, ' ') : text;
}

function convertHeading({name, children}) {
    const tokens = joinTokens(convertElements(children));
    return tokens.length > 0 ? [{...createTextNode('heading', tokens), level: HEADING_TAGS.indexOf(name) + 1}] : [];
}

function convertList({name, attributes, children}) {
    const firstNumber = /^\d+$/.test(attributes.start) ? Number(attributes.start) : 1;
    const items = children
        .map((child) => convertElements([child]))
        .filter((nodes) => nodes.length > 0)
        .map((nodes, index) => ({type: 'list_item', number: name === 'ol' ? firstNumber + index : null, children: nodes}));
    return items.length > 0 ? [{type: name === 'ol' ? 'ordered_list' : 'bullet_list', children: items}] : [];
}

/** A quote has its own label when it starts with bold text that is followed by a colon or is a paragraph above others. */
function convertQuote(element) {
    const [firstNode, ...otherNodes] = convertElements(element.children);
    if (!firstNode) {
        return [];
    }
    const boldText = getLeadingBoldText(firstNode);
    const hasColon = boldText.endsWith(':') || firstNode.text?.[boldText.length] === ':';
    const hasTitle = boldText !== '' && (hasColon || (boldText === firstNode.text && otherNodes.length > 0));
    return [{type: 'blockquote', hasLabel: hasTitle || firstNode.type === 'heading', children: [hasTitle ? markTitle(firstNode) : firstNode, ...otherNodes]}];
}

/** Only the catalog's own images load. For any other source, the description remains. */
function convertImage({attributes: {src: source = '', alt: description = ''}}) {
    const tokens = trimTokens(createTokens(description, {}));
    const imagePath = source.replace(/^\.?\//, '');
    if (/^[^/:][^:]*$/.test(imagePath)) {
        return [{...createTextNode('image', tokens), imagePath}];
    }
    return tokens.length > 0 ? [createTextNode('paragraph', tokens)] : [];
}

/** A table with a heading inside was left unclosed, or lays out a page. Its content is kept as lines of text. */
function convertTableOrLayout(element) {
    return hasDescendant(element, HEADING_TAGS) ? convertElements(element.children) : convertTable(element, convertElements);
}

const BLOCK_CONVERTERS_BY_TAG = new Map([
    ...HEADING_TAGS.map((tag) => [tag, convertHeading]),
    ['ol', convertList],
    ['ul', convertList],
    ['blockquote', convertQuote],
    ['img', convertImage],
    ['table', convertTableOrLayout],
    ['hr', () => [{type: 'hr', children: []}]],
    ['pre', (element) => [createTextNode('code_block', createTokens(getTextContent(element).trimEnd(), {}))]],
]);

function getChildFormat({name, attributes}, format) {
    const addedFormat = name === 'a' ? {href: attributes.href} : FORMATS_BY_TAG.get(name);
    return addedFormat ? {...format, ...addedFormat} : format;
}

/** Converts sibling elements to block nodes. An unknown tag contributes its content; scripts and styles contribute nothing. */
function convertElements(elements) {
    const nodes = [];
    let pendingTokens = [];

    function endParagraph() {
        const tokens = trimTokens(pendingTokens);
        if (tokens.length > 0) {
            nodes.push(createTextNode('paragraph', tokens));
        }
        pendingTokens = [];
    }

    function visitText(text, format) {
        if (pendingTokens.length > 0 || text.trim() !== '') {
            pendingTokens.push(...createTokens(collapseSpaces(text), format));
        }
    }

    function visitTag(element, format) {
        const convertBlock = BLOCK_CONVERTERS_BY_TAG.get(element.name);
        if (convertBlock) {
            endParagraph();
            nodes.push(...convertBlock(element));
        } else if (PARAGRAPH_TAGS.has(element.name)) {
            endParagraph();
            visitElements(element.children, format);
            endParagraph();
        } else {
            if ((element.name === 'td' || element.name === 'th') && trimTokens(pendingTokens).length > 0) {
                pendingTokens.push(CELL_SEPARATOR_TOKEN);
            }
            visitElements(element.children, getChildFormat(element, format));
        }
    }

    function visitElements(siblings, format) {
        for (const element of siblings) {
            if (element.text !== undefined) {
                visitText(element.text, format);
            } else if (element.name === 'br') {
                pendingTokens.push(LINE_BREAK_TOKEN);
            } else if (element.name !== 'script' && element.name !== 'style') {
                visitTag(element, format);
            }
        }
    }

    visitElements(elements, {});
    endParagraph();
    return nodes;
}

/** @returns {import('./textNodes').RulesNode[]} The top-level nodes, still without keys. */
export function convertHtmlToNodes(html) {
    return convertElements(parseHtml(html));
}
