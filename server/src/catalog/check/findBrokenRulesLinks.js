import MarkdownIt from 'markdown-it';
import {createHeadingSlugs, parseRulesLink} from '../../../domain/rulesLinks.js';

// These options match the app's reader: indented text is not code, and every link target is kept as written.
const markdownParser = new MarkdownIt({html: true}).disable('code');
markdownParser.validateLink = () => true;
markdownParser.normalizeLink = (href) => href;

const UNSPACED_HEADING_PATTERN = /^#{2,6}(?=[^\s#])/gm;
const COMMENT_PATTERN = /<!--.*?-->/gs;
const HEADING_PATTERN = /<h[1-6]\b[^>]*>(?<content>.*?)<\/h[1-6]>/gis;
const LINK_PATTERN = /<a\s[^>]*?\bhref=(["'])(?<content>.*?)\1/gi;
const TAG_PATTERN = /<[^>]*>/g;

function listMatchedTexts(html, pattern) {
    return [...html.matchAll(pattern)].map(({groups}) => markdownParser.utils.unescapeAll(groups.content.replace(TAG_PATTERN, '')));
}

// The reader also accepts `##Cover` and pasted HTML, so headings and links are read from the rendered HTML.
function parseOutline(bodyMarkdown) {
    const html = markdownParser.render(bodyMarkdown.replace(UNSPACED_HEADING_PATTERN, '$& ')).replace(COMMENT_PATTERN, '');
    return {headingSlugs: createHeadingSlugs(listMatchedTexts(html, HEADING_PATTERN)), hrefs: [...new Set(listMatchedTexts(html, LINK_PATTERN))]};
}

/** Checks the links in rules documents and each glossary term's `rulesLink`. */
export function findBrokenRulesLinks({rulesDocs, glossaryTerms, cards}) {
    const outlinesByDocumentId = new Map(rulesDocs.map(({id, bodyMarkdown}) => [id, parseOutline(bodyMarkdown)]));
    const cardIds = new Set(cards.map(({id}) => id));

    function findFailureReason(href, currentDocumentId) {
        const link = parseRulesLink(href);
        if (link === null) {
            return 'the target must be a rules document, a card or an https URL';
        }
        if (link.type === 'external') {
            return null;
        }
        if (link.type === 'card') {
            return cardIds.has(link.cardId) ? null : `"${link.cardId}" is not in cards`;
        }
        const documentId = link.documentId ?? currentDocumentId;
        const outline = outlinesByDocumentId.get(documentId);
        if (!outline) {
            return `"${documentId}" is not in rulesDocs`;
        }
        return link.headingSlug === null || outline.headingSlugs.includes(link.headingSlug) ? null : `"${documentId}" has no heading "${link.headingSlug}"`;
    }

    const links = [
        ...rulesDocs.flatMap(({id}) =>
            outlinesByDocumentId.get(id).hrefs.map((href) => ({table: 'rulesDocs', id, field: 'bodyMarkdown', href, documentId: id})),
        ),
        ...glossaryTerms
            .filter(({rulesLink}) => rulesLink !== null)
            .map(({id, rulesLink}) => ({table: 'glossaryTerms', id, field: 'rulesLink', href: rulesLink})),
    ];
    return links.flatMap(({href, documentId, ...location}) => {
        const reason = findFailureReason(href, documentId);
        return reason === null ? [] : {...location, message: `links to "${href}", but ${reason}`};
    });
}
