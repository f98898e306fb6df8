import groupBy from 'lodash/groupBy';
import BookOpen from 'lucide-react-native/icons/book-open';
import {useCallback, useContext, useEffect, useImperativeHandle, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {EmptyState} from 'app/components/EmptyState';
import {RecyclerList} from 'app/components/RecyclerList';
import {useTheme} from 'app/theme/ThemeProvider';
import {MarkdownBlock} from '../markdown/MarkdownBlock';
import {DocumentContext} from '../markdown/markdownContexts';
import {createScrollController} from './createScrollController';

/** The scrolling body of the reader. It mounts only the blocks near the viewport. `ref` receives `{scrollToPosition}`. */
export function BlockList({ref, initialPosition, matches, currentMatch, footer, onPositionChange}) {
    const {t} = useTranslation('rules');
    const {textScale} = useTheme();
    const {parsedDocument, currentMatchRef} = useContext(DocumentContext);
    const listRef = useRef(null);
    const positionRef = useRef(initialPosition);
    const alignedTextScaleRef = useRef(textScale);
    const [isLoaded, setIsLoaded] = useState(false);
    const [minFooterHeight, setMinFooterHeight] = useState(0);
    const [controller] = useState(() => createScrollController({listRef, currentMatchRef, setMinFooterHeight}));
    const matchesByBlockIndex = useMemo(() => groupBy(matches, 'blockIndex'), [matches]);

    useImperativeHandle(ref, () => ({scrollToPosition: controller.scrollToPosition}), [controller]);

    useEffect(() => {
        if (isLoaded && currentMatch) {
            controller.scrollToMatch(currentMatch);
        }
    }, [controller, currentMatch, isLoaded]);

    useEffect(() => {
        if (alignedTextScaleRef.current !== textScale) {
            alignedTextScaleRef.current = textScale;
            controller.scrollToPosition({blockIndex: positionRef.current.blockIndex, offsetInBlock: 0});
        }
    }, [controller, textScale]);

    function handleLoad() {
        controller.scrollToPosition(initialPosition);
        setIsLoaded(true);
    }

    function handleScroll({nativeEvent}) {
        positionRef.current = controller.getPosition(nativeEvent);
        onPositionChange(positionRef.current);
    }

    function handleScrollBeginDrag() {
        controller.releaseTarget();
        Keyboard.dismiss();
    }

    const renderBlock = useCallback(
        ({item: block}) => (
            <MarkdownBlock
                block={block}
                matches={matchesByBlockIndex[block.index]}
                currentMatch={currentMatch?.blockIndex === block.index ? currentMatch : null}
            />
        ),
        [matchesByBlockIndex, currentMatch],
    );

    return (
        <RecyclerList
            isScrollAnchored
            ref={listRef}
            data={parsedDocument.blocks}
            keyExtractor={(block) => block.node.key}
            getItemType={(block) => block.node.type}
            renderItem={renderBlock}
            initialScrollIndex={initialPosition.blockIndex}
            initialScrollIndexParams={{viewOffset: initialPosition.offsetInBlock}}
            ListEmptyComponent={<EmptyState icon={BookOpen} title={t('reader.blankTitle')} message={t('reader.blankMessage')} />}
            ListFooterComponent={footer}
            ListFooterComponentStyle={{minHeight: minFooterHeight}}
            onLoad={handleLoad}
            onCommitLayoutEffect={controller.alignTarget}
            onContentSizeChange={controller.alignTarget}
            onScroll={handleScroll}
            onScrollBeginDrag={handleScrollBeginDrag}
        />
    );
}
