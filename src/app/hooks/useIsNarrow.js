import {useContentWidth} from './useContentWidth';

const MIN_REGULAR_WIDTH = 360;

/** Returns true on the smallest phones, where rows shrink or stack their parts. */
export function useIsNarrow() {
    return useContentWidth() < MIN_REGULAR_WIDTH;
}
