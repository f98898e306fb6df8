import {parseRulesLink} from 'server/domain/rulesLinks';
import {parseRulesDocument} from './parseRulesDocument';
import {findSection} from './sections';

/** @typedef {{documentId: string, documentTitle: string, headingSlug: ?string, headingText: ?string}} RulesLocation */

export function createRulesLocation(rulesDocument, section) {
    return {documentId: rulesDocument.id, documentTitle: rulesDocument.title, headingSlug: section.headingSlug, headingText: section.headingText};
}

/** Returns "Chapter › Heading", or the chapter alone for the start of a document. */
export function formatRulesLocation({documentTitle, headingText}) {
    return headingText && headingText !== documentTitle ? `${documentTitle} › ${headingText}` : documentTitle;
}

/**
 * Looks up a heading in the current catalog. A heading that no longer exists resolves to the start of its document.
 *
 * @returns {?RulesLocation} Null if the document does not exist.
 */
export function resolveRulesLocation({documentId, headingSlug}, catalog) {
    const rulesDocument = catalog.rulesDocsById.get(documentId);
    if (!rulesDocument) {
        return null;
    }
    const parsedDocument = parseRulesDocument(rulesDocument);
    return createRulesLocation(rulesDocument, findSection(parsedDocument, headingSlug) ?? parsedDocument.sections[0]);
}

/**
 * Resolves a Markdown link target in the document `currentDocumentId`.
 *
 * @returns {ReturnType<typeof parseRulesLink>} Null for a broken link: an unsupported scheme, or a document, heading or card that is not in the catalog.
 */
export function resolveRulesLink(href, catalog, currentDocumentId) {
    const link = parseRulesLink(href);
    if (link?.type === 'card') {
        return catalog.cardsById.has(link.cardId) ? link : null;
    }
    if (link?.type !== 'rules') {
        return link;
    }
    const location = resolveRulesLocation({documentId: link.documentId ?? currentDocumentId, headingSlug: link.headingSlug}, catalog);
    return location?.headingSlug === link.headingSlug ? {type: 'rules', ...location} : null;
}

/**
 * Returns the rule that a glossary term links to.
 *
 * @returns {?RulesLocation} Null if the term has no `rulesLink` or its document does not exist.
 */
export function resolveTermRule({rulesLink}, catalog) {
    const link = parseRulesLink(rulesLink ?? '');
    return link?.type === 'rules' ? resolveRulesLocation(link, catalog) : null;
}
