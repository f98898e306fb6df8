import {findSection} from './sections';

/** @typedef {{blockIndex: number, blockFraction: number}} BlockPosition A point in a document: a block, and the share of its height above the point. */

/**
 * A stored position. It is relative to a heading, so it survives a change of text size and edits to other sections.
 *
 * @typedef {{headingSlug: ?string, blockOffset: number, blockFraction: number}} ReadingPosition
 */

export function getSectionAtBlock({blocks, sections}, blockIndex) {
    return sections[blocks[blockIndex]?.sectionIndex ?? 0];
}

/** @returns {BlockPosition} */
export function getSectionStart(section) {
    return {blockIndex: section.firstBlockIndex, blockFraction: 0};
}

/** @returns {ReadingPosition} */
export function createReadingPosition(parsedDocument, {blockIndex, blockFraction}) {
    const {headingSlug, firstBlockIndex} = getSectionAtBlock(parsedDocument, blockIndex);
    return {headingSlug, blockOffset: blockIndex - firstBlockIndex, blockFraction};
}

/** @returns {BlockPosition} The start of the section if an editor removed the block, and the start of the document if an editor removed the heading. */
export function resolveReadingPosition(parsedDocument, {headingSlug, blockOffset = 0, blockFraction = 0}) {
    const section = findSection(parsedDocument, headingSlug);
    const block = section?.blocks[blockOffset];
    return block ? {blockIndex: block.index, blockFraction} : getSectionStart(section ?? parsedDocument.sections[0]);
}
