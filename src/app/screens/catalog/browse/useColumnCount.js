import {useSelector} from 'react-redux';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {selectLayout} from 'app/store/browseSlice';
import {useTheme} from 'app/theme/ThemeProvider';
import {GAP, SCREEN_MARGIN} from 'app/theme/tokens';

/** At the default text size. Two tiles fit a screen of 320 points. */
const MIN_TILE_WIDTH = 130;

/** Returns the number of tiles in a row of the grid, or null for the list layout. */
export function useColumnCount() {
    const {textScale} = useTheme();
    const gridWidth = useContentWidth() - 2 * SCREEN_MARGIN;
    const isGrid = useSelector(selectLayout) === 'grid';

    return isGrid ? Math.max(1, Math.floor((gridWidth + GAP) / (MIN_TILE_WIDTH * Math.max(1, textScale) + GAP))) : null;
}
