import {useIsNarrow} from 'app/hooks/useIsNarrow';
import {useTheme} from 'app/theme/ThemeProvider';

/** Returns true when a narrow phone or large text leaves the reader's bars no room for their labels on one line. */
export function useIsCompact() {
    return useIsNarrow(useTheme().textScale);
}
