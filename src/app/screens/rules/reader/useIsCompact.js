import {useContentWidth} from 'app/hooks/useContentWidth';
import {useTheme} from 'app/theme/ThemeProvider';

const MIN_REGULAR_WIDTH = 360;

/** Returns true when a narrow phone or large text leaves the reader's bars no room for their labels on one line. */
export function useIsCompact() {
    return useContentWidth() / useTheme().textScale < MIN_REGULAR_WIDTH;
}
