const DEFAULT_TEXT_PROPS = {variant: 'reader'};

const TEXT_PROPS_BY_CONTAINER_TYPE = {
    blockquote: {variant: 'body', titleProps: {variant: 'sectionLabel', color: 'link'}},
    step: {variant: 'body', titleProps: {variant: 'rowTitle'}},
};

/** Returns the MarkdownText props of a paragraph, which depend on the nearest panel among its `ancestors`. */
export function getParagraphProps(ancestors) {
    return ancestors.map(({type}) => TEXT_PROPS_BY_CONTAINER_TYPE[type]).find(Boolean) ?? DEFAULT_TEXT_PROPS;
}
