import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {CatalogError} from '../CatalogError.js';

const ROOT_ELEMENT_PATTERN = /<(gameSystem|catalogue)\s/;

const xmlParser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    // Without this option, numeric character references such as `&#8217;` stay undecoded.
    htmlEntities: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

function parseXml(filePath, text) {
    const {err: syntaxError} = XMLValidator.validate(text.trim());
    if (syntaxError) {
        throw new CatalogError(`${filePath} is not well-formed XML at line ${syntaxError.line}: ${syntaxError.msg}`);
    }
    try {
        // A decomposed accent would end a word in `convertToTitleCase`.
        return xmlParser.parse(text.normalize());
    } catch (error) {
        throw new CatalogError(`${filePath} cannot be parsed: ${error.message}`);
    }
}

/** Parses a .gst or .cat file into `{filePath, rootName, root}`. In `root`, attributes are strings and child elements are arrays. */
export function parseDataFile({filePath, text}) {
    const rootName = text.match(ROOT_ELEMENT_PATTERN)?.[1];
    if (rootName && !text.includes(`</${rootName}>`)) {
        throw new CatalogError(`${filePath} is truncated: it has no closing </${rootName}> tag`);
    }
    const root = rootName && parseXml(filePath, text)[rootName]?.[0];
    if (!root) {
        throw new CatalogError(`${filePath} is not a BattleScribe data file: its root element must be <gameSystem> or <catalogue>`);
    }
    return {filePath, rootName, root};
}
