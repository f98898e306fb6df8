import clamp from 'lodash/clamp';
import {StyleSheet, View} from 'react-native';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {useTheme} from 'app/theme/ThemeProvider';
import {GAP, SCREEN_MARGIN} from 'app/theme/tokens';
import {ART_COLORS} from 'server/domain/artColors';
import {CheatsheetTile} from './CheatsheetTile';

const TILE_COLORS = Object.values(ART_COLORS);
const MIN_TILE_WIDTH = 120;
/** The width of a tile whose title has one long word a line, at the default text size. */
const MIN_TITLE_WIDTH = 80;
const MAX_COLUMN_COUNT = 3;

export function CheatsheetGrid({cheatsheets, maxRowCount = Infinity, onOpenRule}) {
    const {textScale} = useTheme();
    const gridWidth = useContentWidth() - 2 * SCREEN_MARGIN + GAP;
    const minTileWidth = Math.max(MIN_TILE_WIDTH, MIN_TITLE_WIDTH * textScale);
    const columnCount = clamp(Math.floor(gridWidth / (minTileWidth + GAP)), 1, MAX_COLUMN_COUNT);
    const tileWidth = Math.floor(gridWidth / columnCount) - GAP;

    return (
        <View style={styles.grid}>
            {cheatsheets.slice(0, columnCount * maxRowCount).map((cheatsheet, index) => (
                <CheatsheetTile
                    key={cheatsheet.id}
                    cheatsheet={cheatsheet}
                    color={TILE_COLORS[index % TILE_COLORS.length]}
                    width={tileWidth}
                    onPress={() => onOpenRule({documentId: cheatsheet.id})}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
});
