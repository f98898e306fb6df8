import sortBy from 'lodash/sortBy';
import {parseRulesDocument} from './parseRulesDocument';
import {createRulesLocation} from './resolveRulesLink';
import {findSection, getSectionBodyText} from './sections';

function resolveBookmark(bookmark, rulesDocument) {
    const parsedDocument = parseRulesDocument(rulesDocument);
    const section = findSection(parsedDocument, bookmark.headingSlug);
    return {
        bookmark,
        location: createRulesLocation(rulesDocument, section ?? parsedDocument.sections[0]),
        isHeadingRemoved: !section,
        bodyText: section ? getSectionBodyText(section) : '',
        blockIndex: section?.firstBlockIndex ?? Infinity,
    };
}

/**
 * Returns stored bookmarks in rulebook order, each with the `location` that it opens: the start of its document if its heading was removed.
 * A bookmark in a removed document is left out.
 */
export function resolveBookmarks(bookmarks, {chapters, cheatsheets}) {
    return [...chapters, ...cheatsheets].flatMap((rulesDocument) => {
        const documentBookmarks = bookmarks.filter(({documentId}) => documentId === rulesDocument.id);
        const resolvedBookmarks = documentBookmarks.map((bookmark) => resolveBookmark(bookmark, rulesDocument));
        return sortBy(resolvedBookmarks, 'blockIndex');
    });
}
