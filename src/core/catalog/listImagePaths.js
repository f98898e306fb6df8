import uniq from 'lodash/uniq';

const MARKDOWN_IMAGE_PATTERN = /!\[[^\]]*\]\(([^\s):]+)[\s)]/g;

/** Returns the path of every image that the catalog shows, those inside rules documents included. */
export function listImagePaths({cards, boxSets, rulesDocs}) {
    const rowPaths = [...cards, ...boxSets, ...rulesDocs].map(({imagePath}) => imagePath).filter(Boolean);
    const markdownPaths = rulesDocs.flatMap(({bodyMarkdown}) => Array.from(bodyMarkdown.matchAll(MARKDOWN_IMAGE_PATTERN), (match) => match[1]));
    return uniq([...rowPaths, ...markdownPaths]);
}
