import {findSection} from './sections';

/**
 * The top of the viewport: a block, and a distance in points from its top. `isAtEnd` is true when the end of the document is in view.
 *
 * @typedef {{blockIndex: number, offsetInBlock: number, isAtEnd?: boolean}} BlockPosition
 */

/**
 * A stored position. It is relative to a heading, so it survives edits to other sections. `progress` is from 0 to 1.
 *
 * @typedef {{headingSlug: ?string, indexInSection: number, offsetInBlock: number, progress: number}} ReadingPosition
 */

export function getSectionAtBlock({blocks, sections}, blockIndex) {
    return sections[blocks[blockIndex]?.sectionIndex ?? 0];
}

/** @returns {BlockPosition} */
export function getSectionStart(section) {
    return {blockIndex: section.firstBlockIndex, offsetInBlock: 0};
}

/** @returns {ReadingPosition} */
export function createReadingPosition(parsedDocument, {blockIndex, offsetInBlock, isAtEnd}) {
    const {headingSlug, firstBlockIndex} = getSectionAtBlock(parsedDocument, blockIndex);
    const progress = isAtEnd ? 1 : blockIndex / Math.max(1, parsedDocument.blocks.length);
    return {headingSlug, indexInSection: blockIndex - firstBlockIndex, offsetInBlock, progress};
}

/** @returns {BlockPosition} The start of the section if an editor removed the block, and the start of the document if an editor removed the heading. */
export function resolveReadingPosition(parsedDocument, {headingSlug, indexInSection, offsetInBlock}) {
    const section = findSection(parsedDocument, headingSlug);
    const block = section?.blocks[indexInSection];
    return block ? {blockIndex: block.index, offsetInBlock} : getSectionStart(section ?? parsedDocument.sections[0]);
}
