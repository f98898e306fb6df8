import {findNearestMatchIndex, findPageMatches, getPageQuery} from './pageMatches';
import {resolveReadingPosition} from './readingPosition';
import {findSection} from './sections';

/**
 * Returns the `position` at which the reader opens, and the `queryText` of its search in page.
 * An undefined `headingSlug` means `savedPosition`, and a null one the start of the document.
 */
export function getReaderStart(parsedDocument, {headingSlug, queryText = ''}, savedPosition) {
    if (headingSlug === undefined && savedPosition) {
        return {position: resolveReadingPosition(parsedDocument, savedPosition), queryText: ''};
    }

    const section = findSection(parsedDocument, headingSlug) ?? parsedDocument.sections[0];
    const pageQuery = queryText && getPageQuery(section, queryText);
    const matches = findPageMatches(parsedDocument, pageQuery);
    const matchIndex = findNearestMatchIndex(matches, section.firstBlockIndex);
    // The block above the match gives it context.
    const blockIndex = Math.max(section.firstBlockIndex, (matches[matchIndex]?.blockIndex ?? 0) - 1);
    return {position: {blockIndex, offsetInBlock: 0}, queryText: pageQuery};
}
