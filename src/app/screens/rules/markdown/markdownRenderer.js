import {AstRenderer} from 'react-native-markdown-display';
import {Panel} from 'app/components/Panel';
import {FONTS} from 'app/theme/tokens';
import {getParagraphProps} from './getParagraphProps';
import {MarkdownDivider} from './MarkdownDivider';
import {MarkdownHeading} from './MarkdownHeading';
import {MarkdownImage} from './MarkdownImage';
import {MarkdownListItem} from './MarkdownListItem';
import {MarkdownQuote} from './MarkdownQuote';
import {MarkdownStack} from './MarkdownStack';
import {MarkdownStep} from './MarkdownStep';
import {MarkdownTable} from './MarkdownTable';
import {MarkdownText} from './MarkdownText';

function renderList(node, children) {
    return (
        <MarkdownStack key={node.key} role="list">
            {children}
        </MarkdownStack>
    );
}

/** One rule for each node type of `parseRulesDocument`. A rule receives the node, its rendered children and its ancestors, nearest first. */
const RENDER_RULES = {
    body: (_node, children) => children,
    heading: (node, _children, [parent]) =>
        parent.type === 'body' ? <MarkdownHeading key={node.key} node={node} /> : <MarkdownText key={node.key} node={node} variant="rowTitle" />,
    paragraph: (node, _children, ancestors) => <MarkdownText key={node.key} node={node} {...getParagraphProps(ancestors)} />,
    blockquote: (node, children) => (
        <MarkdownQuote key={node.key} hasLabel={node.hasLabel}>
            {children}
        </MarkdownQuote>
    ),
    bullet_list: renderList,
    ordered_list: renderList,
    list_item: (node, children, ancestors) => (
        <MarkdownListItem key={node.key} number={node.number} ancestors={ancestors}>
            {children}
        </MarkdownListItem>
    ),
    step_list: (node, children) => <Panel key={node.key}>{children}</Panel>,
    step: (node, children) => (
        <MarkdownStep key={node.key} number={node.number}>
            {children}
        </MarkdownStep>
    ),
    table: (node, cellsByRow) => <MarkdownTable key={node.key} node={node} cellsByRow={cellsByRow} />,
    tr: (_node, cells) => cells,
    th: (node) => <MarkdownText node={node} variant="sectionLabel" color="textSecondary" style={{textAlign: node.alignment}} />,
    td: (node) => (
        <MarkdownText node={node} variant={node.columnIndex === 0 && node.columnSpan === 1 ? 'bodyStrong' : 'body'} style={{textAlign: node.alignment}} />
    ),
    image: (node) => <MarkdownImage key={node.key} node={node} />,
    code_block: (node) => (
        <Panel key={node.key} isPadded>
            <MarkdownText node={node} variant="caption" style={{fontFamily: FONTS.monospace}} />
        </Panel>
    ),
    hr: (node) => <MarkdownDivider key={node.key} />,
};

// The components read the theme, so the renderer needs no style sheet.
export const markdownRenderer = new AstRenderer(RENDER_RULES, {});
