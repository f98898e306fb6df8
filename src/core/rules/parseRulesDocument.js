import {memoizeByIdentity} from 'core/memoizeByIdentity';
import {convertHtmlToNodes} from './markdown/convertHtmlToNodes';
import {convertMarkdownToHtml} from './markdown/convertMarkdownToHtml';
import {getLeadingBoldText, getTextNodes, markTitle} from './markdown/textNodes';
import {createSections} from './sections';

/**
 * A top-level node, which is one row of the reader's list.
 *
 * @typedef {object} Block
 * @property {number} index
 * @property {number} sectionIndex
 * @property {import('./markdown/textNodes').RulesNode} node
 * @property {import('./markdown/textNodes').RulesNode[]} textNodes
 */

/** @typedef {{blocks: Block[], sections: import('./sections').Section[]}} ParsedDocument */

function convertToStep({number, children: [firstNode, ...otherNodes]}) {
    return {type: 'step', number, children: [getLeadingBoldText(firstNode) ? markTitle(firstNode) : firstNode, ...otherNodes]};
}

function convertListToSteps(node) {
    return node.type === 'ordered_list' ? {type: 'step_list', children: node.children.map(convertToStep)} : node;
}

function assignKeys(nodes, keyPrefix) {
    nodes.forEach((node, index) => {
        node.key = `${keyPrefix}${index}`;
        node.index = index;
        assignKeys(node.children, `${node.key}.`);
    });
}

function createBlocks({kind, bodyMarkdown}) {
    const parsedNodes = convertHtmlToNodes(convertMarkdownToHtml(bodyMarkdown));
    const nodes = kind === 'cheatsheet' ? parsedNodes.map(convertListToSteps) : parsedNodes;
    assignKeys(nodes, '');

    let sectionIndex = 0;
    return nodes.map((node, index) => {
        if (node.type === 'heading') {
            sectionIndex += 1;
        }
        return {index, sectionIndex, node, textNodes: getTextNodes(node)};
    });
}

/**
 * Parses a `rulesDocs` row. The result is cached by row, and a catalog update keeps the identity of unchanged rows.
 *
 * @returns {ParsedDocument}
 */
export const parseRulesDocument = memoizeByIdentity((rulesDocument) => {
    const blocks = createBlocks(rulesDocument);
    return {blocks, sections: createSections(blocks)};
});
