import memoize from 'lodash/memoize';
import {linkGlossaryTerms} from 'core/cardText/glossaryLinks';
import {getSectionTextNodes} from './sections';

const HEADING_NODE_TYPES = new Set(['heading', 'th']);

function linkSectionTerms(section, glossaryIndex) {
    const linkedTermIds = new Set();
    const linkToken = (token) => (token.href || token.isTitle ? token : linkGlossaryTerms([token], glossaryIndex, linkedTermIds));
    return new Map(getSectionTextNodes(section).map(({type, key, tokens}) => [key, HEADING_NODE_TYPES.has(type) ? tokens : tokens.flatMap(linkToken)]));
}

/**
 * Returns a function from a section to a Map of its text nodes' keys to their tokens, in which the first mention of each glossary term is
 * a term token. Headings, titles and links get no terms. A section is linked once, when it is first displayed.
 */
export function createTermLinker(glossaryIndex) {
    return memoize((section) => linkSectionTerms(section, glossaryIndex));
}
