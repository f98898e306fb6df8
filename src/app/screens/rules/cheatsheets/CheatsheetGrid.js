import {StyleSheet, View} from 'react-native';
import {GAP} from 'app/theme/tokens';
import {ART_COLORS} from 'server/domain/artColors';
import {CheatsheetTile} from './CheatsheetTile';
import {useTileLayout} from './useTileLayout';

const TILE_COLORS = Object.values(ART_COLORS);

export function CheatsheetGrid({cheatsheets, maxRowCount = Infinity, onOpenRule}) {
    const {columnCount, tileWidth, artHeight} = useTileLayout();

    return (
        <View style={styles.grid}>
            {cheatsheets.slice(0, columnCount * maxRowCount).map((cheatsheet, index) => (
                <CheatsheetTile
                    key={cheatsheet.id}
                    cheatsheet={cheatsheet}
                    color={TILE_COLORS[index % TILE_COLORS.length]}
                    width={tileWidth}
                    artHeight={artHeight}
                    onPress={() => onOpenRule({documentId: cheatsheet.id})}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
});
