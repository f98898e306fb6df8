import clamp from 'lodash/clamp';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {useTheme} from 'app/theme/ThemeProvider';
import {GAP, SCREEN_MARGIN} from 'app/theme/tokens';

const MIN_TILE_WIDTH = 120;
/** The width of a tile whose title has one long word a line, at the default text size. */
const MIN_TITLE_WIDTH = 80;
const MAX_COLUMN_COUNT = 3;
const ART_ASPECT_RATIO = 1.6;

/** Returns how many cheatsheet tiles fit a row, and their size. */
export function useTileLayout() {
    const {textScale} = useTheme();
    const gridWidth = useContentWidth() - 2 * SCREEN_MARGIN + GAP;
    const minTileWidth = Math.max(MIN_TILE_WIDTH, MIN_TITLE_WIDTH * textScale);
    const columnCount = clamp(Math.floor(gridWidth / (minTileWidth + GAP)), 1, MAX_COLUMN_COUNT);
    const tileWidth = Math.floor(gridWidth / columnCount) - GAP;

    return {columnCount, tileWidth, artHeight: Math.round(tileWidth / ART_ASPECT_RATIO)};
}
