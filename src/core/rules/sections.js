import {convertToPlainText} from 'core/cardText/parseCardText';
import {createHeadingSlugs} from 'server/domain/rulesLinks';

/**
 * A heading and the blocks up to the next heading of any level. Section 0 is the start of the document: it has no heading and may have no blocks.
 *
 * @typedef {object} Section
 * @property {?string} headingSlug
 * @property {?string} headingText
 * @property {number} depth 1 for a main heading, more for its subheadings, 0 for section 0 and for a title above all main headings.
 * @property {?number} number The 1-based position of a main heading among the main headings.
 * @property {number} firstBlockIndex
 * @property {import('./parseRulesDocument').Block[]} blocks
 */

export const MAIN_HEADING_DEPTH = 1;

/** Separators keep the cells and rows of a table apart in a snippet. */
const SEPARATORS_BY_NODE_TYPE = {tr: ' · ', table: '; '};

/** The main headings are the highest level in use, not counting a single `#` heading that opens the document. */
function getMainLevel(headingBlocks) {
    const levels = headingBlocks.map(({node}) => node.level);
    const hasTitle = levels.lastIndexOf(1) === 0 && headingBlocks[0].index === 0;
    return Math.min(...(hasTitle ? levels.slice(1) : levels));
}

/** @returns {Section[]} */
export function createSections(blocks) {
    const headingBlocks = blocks.filter(({node}) => node.type === 'heading');
    const headingSlugs = createHeadingSlugs(headingBlocks.map(({node}) => node.text));
    const mainLevel = getMainLevel(headingBlocks);
    let mainHeadingCount = 0;

    const headingSections = headingBlocks.map(({index: firstBlockIndex, node}, headingIndex) => {
        const isMain = node.level === mainLevel;
        if (isMain) {
            mainHeadingCount += 1;
        }
        return {
            headingSlug: headingSlugs[headingIndex],
            headingText: convertToPlainText(node.text),
            depth: Math.max(0, node.level - mainLevel + MAIN_HEADING_DEPTH),
            number: isMain ? mainHeadingCount : null,
            firstBlockIndex,
            blocks: blocks.slice(firstBlockIndex, headingBlocks[headingIndex + 1]?.index),
        };
    });
    const startSection = {headingSlug: null, headingText: null, depth: 0, number: null, firstBlockIndex: 0, blocks: blocks.slice(0, headingBlocks[0]?.index)};
    return [startSection, ...headingSections];
}

/** Returns the section with `headingSlug`, section 0 for a null slug, or undefined if the document has no such heading. */
export function findSection({sections}, headingSlug) {
    return sections.find((section) => section.headingSlug === headingSlug);
}

export function getMainHeadingTexts({sections}) {
    return sections.filter(({depth}) => depth === MAIN_HEADING_DEPTH).map(({headingText}) => headingText);
}

export function getSectionTextNodes(section) {
    return section.blocks.flatMap((block) => block.textNodes);
}

function getNodeText(node) {
    return node.tokens ? node.text : node.children.map(getNodeText).join(SEPARATORS_BY_NODE_TYPE[node.type] ?? ' ');
}

/** Returns the plain text of a section without its heading. */
export function getSectionBodyText(section) {
    const bodyBlocks = section.blocks.filter(({node}) => node.type !== 'heading');
    return convertToPlainText(bodyBlocks.map(({node}) => getNodeText(node)).join(' '));
}
