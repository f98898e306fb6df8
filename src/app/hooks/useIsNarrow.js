import {useContentWidth} from './useContentWidth';

const MIN_REGULAR_WIDTH = 360;

/** Returns true on the smallest phones, where rows shrink or stack their parts. A row whose parts grow by `contentScale` needs that much more width. */
export function useIsNarrow(contentScale = 1) {
    return useContentWidth() < MIN_REGULAR_WIDTH * contentScale;
}
