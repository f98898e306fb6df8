import isEqual from 'lodash/isEqual';
import {memo, useContext, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Markdown from 'react-native-markdown-display';
import {GAP, SCREEN_MARGIN} from 'app/theme/tokens';
import {BlockContext, DocumentContext} from './markdownContexts';
import {markdownRenderer} from './markdownRenderer';

function MarkdownBlockContent({block, matches = [], currentMatch}) {
    const {parsedDocument} = useContext(DocumentContext);
    const blockRef = useRef(null);
    const section = parsedDocument.sections[block.sectionIndex];

    // The block is already parsed. Without `markdownit={null}`, the library constructs a parser on every render.
    return (
        <View ref={blockRef} collapsable={false} style={[styles.block, block.node.type === 'heading' && styles.heading, block.index === 0 && styles.first]}>
            <BlockContext value={{section, matches, currentMatch, blockRef}}>
                <Markdown renderer={markdownRenderer} markdownit={null}>
                    {[block.node]}
                </Markdown>
            </BlockContext>
        </View>
    );
}

/** Each keystroke creates new match objects, so they are compared by value. */
function hasSameProps(previous, next) {
    return previous.block === next.block && isEqual(previous.matches, next.matches) && isEqual(previous.currentMatch, next.currentMatch);
}

export const MarkdownBlock = memo(MarkdownBlockContent, hasSameProps);

const styles = StyleSheet.create({
    block: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: GAP},
    heading: {paddingTop: GAP, paddingBottom: 8},
    first: {paddingTop: 4},
});
