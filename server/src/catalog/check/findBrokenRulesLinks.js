import MarkdownIt from 'markdown-it';
import {createHeadingSlugs, parseRulesLink} from '../../../domain/rulesLinks.js';

// These options match the app's reader: indented text is not code, and every link target is kept as written.
const markdownParser = new MarkdownIt({html: true}).disable('code');
markdownParser.validateLink = () => true;
markdownParser.normalizeLink = (href) => href;

function getPlainText(inlineToken) {
    return inlineToken.children
        .filter(({type}) => type === 'text' || type === 'code_inline')
        .map(({content}) => content)
        .join('');
}

function parseOutline(bodyMarkdown) {
    const tokens = markdownParser.parse(bodyMarkdown, {});
    const headingTokens = tokens.filter((_token, index) => tokens[index - 1]?.type === 'heading_open');
    const linkTokens = tokens.flatMap((token) => token.children ?? []).filter(({type}) => type === 'link_open');
    return {headingSlugs: createHeadingSlugs(headingTokens.map(getPlainText)), hrefs: [...new Set(linkTokens.map((token) => token.attrGet('href')))]};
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
