import MarkdownIt from 'markdown-it';

/** Mistakes of pasted Markdown that CommonMark would leave in the text or drop from it, each with its replacement. */
const REPAIRS = [
    {cause: 'byte order mark', pattern: /^\ufeff/, replacement: ''},
    {cause: 'heading without a space', pattern: /^(#{2,6})(?=[^\s#])/gm, replacement: '$1 '},
    {cause: 'bullet character', pattern: /^( *)•[ \t]*/gm, replacement: '$1- '},
    {cause: 'link target with a space', pattern: /\]\(([^\s()<>"]+ (?!')[^\n()<>"]+)\)/g, replacement: '](<$1>)'},
    {cause: 'blank line inside an HTML table', pattern: /\n[\t\r ]*\n\s*(?=<\/?t(?:[dhr]|head|body|foot)\b)/g, replacement: '\n'},
    {
        cause: 'no blank line after an HTML block',
        pattern: /^<(?:.*<)?\/?(?:br|center|details|div|h[1-6r]|img|[ou]l|p|summary|table)\b[^\n>]*>[\t\r ]*\n(?=[^\s<])/gim,
        replacement: '$&\n',
    },
    {cause: 'unclosed comment', pattern: /<!--(?![^]*?-->)/g, replacement: ''},
    {cause: 'more cells than the table has columns', pattern: /^(\|[-|: ]+\r?\n)((?:\|.*(?:\r?\n|$))+)/gm, replacement: mergeSurplusCells},
    {cause: 'word processor tag', pattern: /<\/?o:p>/g, replacement: ''},
];

/** Moves the cells that Markdown would drop from `bodyRows` into the last column. */
function mergeSurplusCells(_table, delimiterRow, bodyRows) {
    const columnCount = delimiterRow.match(/-+/g)?.length ?? Infinity;

    function escapeSurplusPipes(row) {
        let pipeCount = 0;
        return row.replace(/\\?\|(?!\s*$)/g, (pipe) => (pipe === '|' && ++pipeCount > columnCount ? '\\|' : pipe));
    }

    return delimiterRow + bodyRows.split('\n').map(escapeSurplusPipes).join('\n');
}

const PLACEHOLDER_PATTERN = /^<([a-z]+)[a-z ]*>$/i;
const OFTEN_UNCLOSED_TAGS = new Set('a b br center div em font hr i img li p small span strong sub sup td th tr u wbr'.split(' '));

/** Returns true for a word in angle brackets, as in "Immunity <condition>", which CommonMark takes for an HTML tag. */
function isPlaceholder(tag, markdown) {
    const tagName = PLACEHOLDER_PATTERN.exec(tag)?.[1];
    return tagName !== undefined && !OFTEN_UNCLOSED_TAGS.has(tagName.toLowerCase()) && !markdown.includes(`</${tagName}>`);
}

// Indented text in a rulebook is a paste artifact, not a code block.
const markdownIt = new MarkdownIt({html: true}).disable('code');
// The default leaves the markup of a refused link in the text. `resolveRulesLink` decides which links work.
markdownIt.validateLink = () => true;
// The default percent-encodes image paths, which the API client encodes itself.
markdownIt.normalizeLink = (target) => target;
markdownIt.renderer.rules.html_inline = (tokens, index, _options, {markdown}) => {
    const tag = tokens[index].content;
    return isPlaceholder(tag, markdown) ? markdownIt.utils.escapeHtml(tag) : tag;
};

/** The result is only ever parsed, so that Markdown and pasted HTML are converted to nodes by the same code. */
export function convertMarkdownToHtml(bodyMarkdown) {
    const markdown = REPAIRS.reduce((text, {pattern, replacement}) => text.replace(pattern, replacement), bodyMarkdown);
    return markdownIt.render(markdown, {markdown});
}
