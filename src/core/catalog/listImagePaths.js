import uniq from 'lodash/uniq';
import {parseRulesDocument} from 'core/rules/parseRulesDocument';

/** Spares a catalog update the parsing of documents without an image. */
const IMAGE_MARKUP_PATTERN = /!\[|<img/i;

/** Returns the path of every image that the catalog shows, those inside rules documents included. */
export function listImagePaths({cards, boxSets, rulesDocs}) {
    const rulesNodes = rulesDocs
        .filter(({bodyMarkdown}) => IMAGE_MARKUP_PATTERN.test(bodyMarkdown))
        .flatMap((rulesDocument) => parseRulesDocument(rulesDocument).blocks)
        .flatMap((block) => block.textNodes);
    return uniq([...cards, ...boxSets, ...rulesDocs, ...rulesNodes].map(({imagePath}) => imagePath).filter(Boolean));
}
