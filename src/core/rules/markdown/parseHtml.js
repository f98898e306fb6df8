import {Parser} from 'htmlparser2';

/** Deeper content is flattened, because thousands of unclosed tags would overflow the stack of the recursive converters. */
const MAX_DEPTH = 40;

/** @typedef {{name: string, attributes: Object<string, string>, children: HtmlElement[]} | {text: string}} HtmlElement */

/**
 * Returns the top-level elements and text of `html`, without comments. The parser closes unclosed and misnested tags.
 * Its own DOM classes take several times longer to construct on Hermes than these plain objects.
 *
 * @returns {HtmlElement[]}
 */
export function parseHtml(html) {
    const root = {children: []};
    const openElements = [root];
    const getSiblings = () => openElements[Math.min(openElements.length - 1, MAX_DEPTH)].children;

    const parser = new Parser({
        onopentag(name, attributes) {
            const element = {name, attributes, children: []};
            getSiblings().push(element);
            openElements.push(element);
        },
        onclosetag() {
            openElements.pop();
        },
        // Each entity is reported as a separate text.
        ontext(text) {
            const siblings = getSiblings();
            const previousSibling = siblings[siblings.length - 1];
            if (previousSibling?.text === undefined) {
                siblings.push({text});
            } else {
                previousSibling.text += text;
            }
        },
    });
    parser.end(html);
    return root.children;
}

export function getTextContent(element) {
    return element.text ?? element.children.map(getTextContent).join('');
}

export function hasDescendant({children = []}, tagNames) {
    return children.some((child) => tagNames.includes(child.name) || hasDescendant(child, tagNames));
}
