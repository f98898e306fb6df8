import {useContext, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';
import {Text} from 'app/components/Text';
import {convertToPlainText} from 'core/cardText/parseCardText';
import {splitTokensAtMatches} from 'core/rules/splitTokensAtMatches';
import {BlockContext, DocumentContext} from './markdownContexts';
import {MarkdownToken} from './MarkdownToken';

/** A phone's screen reader skips a view inside a Text, so a line with a symbol needs a label. */
function getSpokenText(tokens) {
    return tokens.some(({type}) => type === 'symbol') ? convertToPlainText(tokens.map(({text}) => text).join('')) : undefined;
}

/** Draws a text node. Its title, if it has one, goes on a line of its own with `titleProps`. */
export function MarkdownText({node, titleProps, ...textProps}) {
    const {linkSectionTerms, currentMatchRef} = useContext(DocumentContext);
    const {section, matches, currentMatch, blockRef} = useContext(BlockContext);
    const viewRef = useRef(null);
    const currentMatchStart = currentMatch?.nodeKey === node.key ? currentMatch.start : null;

    // A nested Text has no layout, so the match is placed within its node by the share of the text before it.
    useImperativeHandle(currentMatchStart === null ? null : currentMatchRef, () => ({
        measureOffsetInBlock: () =>
            new Promise((resolve) => {
                viewRef.current.measureLayout(blockRef.current, (_left, top, _width, height) => resolve(top + (height * currentMatchStart) / node.text.length));
            }),
    }));

    const nodeMatches = matches.filter(({nodeKey}) => nodeKey === node.key);
    const tokens = splitTokensAtMatches(linkSectionTerms(section).get(node.key), nodeMatches);

    function renderLine(isTitle, lineProps) {
        const lineTokens = tokens.filter((token) => Boolean(token.isTitle) === isTitle);
        return (
            lineTokens.length > 0 && (
                <Text aria-label={getSpokenText(lineTokens)} {...lineProps}>
                    {lineTokens.map((token, index) => (
                        <MarkdownToken key={index} token={token} currentMatchStart={currentMatchStart} variant={lineProps.variant} />
                    ))}
                </Text>
            )
        );
    }

    return (
        <View ref={viewRef} collapsable={false}>
            {renderLine(true, titleProps)}
            {renderLine(false, textProps)}
        </View>
    );
}
