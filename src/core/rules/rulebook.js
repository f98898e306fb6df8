import sortBy from 'lodash/sortBy';

/** Splits the `rulesDocs` table into chapters and cheatsheets, each in the editors' order. */
export function createRulebook(rulesDocuments) {
    const sortedDocuments = sortBy(rulesDocuments, ['order', 'title']);
    return {
        chapters: sortedDocuments.filter(({kind}) => kind === 'rules'),
        cheatsheets: sortedDocuments.filter(({kind}) => kind === 'cheatsheet'),
    };
}

/** Returns a chapter's 1-based position in the rulebook, or null for a cheatsheet. */
export function getChapterNumber({chapters}, rulesDocument) {
    return chapters.indexOf(rulesDocument) + 1 || null;
}

/** Returns the documents of the same kind before and after `rulesDocument`. Each is undefined at that end of the list. */
export function getAdjacentDocuments({chapters, cheatsheets}, rulesDocument) {
    const siblings = rulesDocument.kind === 'rules' ? chapters : cheatsheets;
    const index = siblings.indexOf(rulesDocument);
    return {previousDocument: siblings[index - 1], nextDocument: siblings[index + 1]};
}
