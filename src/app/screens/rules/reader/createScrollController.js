/** Where a match is placed, as a share of the viewport's height. */
const MATCH_VIEWPORT_FRACTION = 0.3;
/** A match between these shares of the viewport's height is left where it is. */
const MIN_VISIBLE_FRACTION = 0.03;
const MAX_VISIBLE_FRACTION = 0.8;
/** A block with no more than this many points in view, which is its bottom padding, counts as scrolled past. */
const PASSED_BLOCK_TOLERANCE = 12;

/**
 * Scrolls the reader's FlashList by measured layout. The list only estimates the heights of blocks that it has not mounted, so the target
 * moves while its neighbors are measured. It is therefore held, and `alignTarget` is called after each layout, until the list has settled.
 */
export function createScrollController({listRef, currentMatchRef, setMinFooterHeight}) {
    let heldTarget = null;

    const getBlockTop = (blockIndex) => listRef.current?.getLayout(blockIndex)?.y;

    async function alignTarget() {
        const target = heldTarget;
        const offsetInBlock = await target?.measureOffsetInBlock();
        if (!target || target !== heldTarget || getBlockTop(target.blockIndex) === undefined) {
            return;
        }
        const list = listRef.current;
        const offset = Math.max(0, getBlockTop(target.blockIndex) + offsetInBlock);
        if (target.canExtendFooter) {
            // A heading near the end reaches the top only with enough space below it.
            setMinFooterHeight(offset > 0 ? Math.max(0, Math.ceil(offset + list.getWindowSize().height - list.getChildContainerDimensions().height)) : 0);
        }
        list.scrollToOffset({offset, animated: false});
    }

    function releaseTarget() {
        heldTarget = null;
    }

    async function scrollToTarget(target) {
        heldTarget = target;
        await Promise.all([listRef.current?.scrollToIndex({index: target.blockIndex, animated: false}), alignTarget()]);
        await alignTarget();
        if (heldTarget === target) {
            releaseTarget();
        }
    }

    /** Returns undefined while the match's block is not mounted. */
    function measureMatchOffset() {
        return currentMatchRef.current?.measureOffsetInBlock();
    }

    async function isMatchVisible({blockIndex}) {
        const matchOffset = await measureMatchOffset();
        const list = listRef.current;
        if (matchOffset === undefined || !list) {
            return false;
        }
        const viewportFraction = (getBlockTop(blockIndex) + matchOffset - list.getAbsoluteLastScrollOffset()) / list.getWindowSize().height;
        return viewportFraction >= MIN_VISIBLE_FRACTION && viewportFraction <= MAX_VISIBLE_FRACTION;
    }

    return {
        alignTarget,
        releaseTarget,

        /** @param {import('core/rules/readingPosition').BlockPosition} position */
        scrollToPosition({blockIndex, offsetInBlock}) {
            // An offset that was saved at a larger text size can exceed the block's height.
            const measureOffsetInBlock = () => Math.min(offsetInBlock, listRef.current?.getLayout(blockIndex)?.height ?? 0);
            return scrollToTarget({blockIndex, canExtendFooter: true, measureOffsetInBlock});
        },

        async scrollToMatch(match) {
            const topMargin = listRef.current.getWindowSize().height * MATCH_VIEWPORT_FRACTION;
            if (!(await isMatchVisible(match))) {
                await scrollToTarget({blockIndex: match.blockIndex, measureOffsetInBlock: async () => ((await measureMatchOffset()) ?? 0) - topMargin});
            }
        },

        /** Returns the `BlockPosition` at the top of the viewport for a scroll event. */
        getPosition({contentOffset, layoutMeasurement}) {
            let blockIndex = Math.max(0, listRef.current.getFirstVisibleIndex());
            while (getBlockTop(blockIndex + 1) <= contentOffset.y + PASSED_BLOCK_TOLERANCE) {
                blockIndex += 1;
            }
            return {
                blockIndex,
                offsetInBlock: Math.round(Math.max(0, contentOffset.y) - (getBlockTop(blockIndex) ?? 0)),
                isAtEnd: contentOffset.y + layoutMeasurement.height >= listRef.current.getChildContainerDimensions().height,
            };
        },
    };
}
