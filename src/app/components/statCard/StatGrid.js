import chunk from 'lodash/chunk';
import {StyleSheet, View} from 'react-native';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {useTheme} from 'app/theme/ThemeProvider';
import {SCREEN_MARGIN} from 'app/theme/tokens';
import {Panel} from '../Panel';
import {StatCell} from './StatCell';

// At the default text size, the cell widths that fit the longest label in its narrow and its regular font size.
const MIN_CELL_WIDTH = 48;
const REGULAR_CELL_WIDTH = 54;

/** The six stats of a side, in two rows when one does not fit. `isFlipped` marks those that differ from the healthy side. */
export function StatGrid({stats, isFlipped = false, style}) {
    const {textScale} = useTheme();
    const availableWidth = (useContentWidth() - 2 * SCREEN_MARGIN) / textScale;
    const columnCount = availableWidth >= stats.length * MIN_CELL_WIDTH ? stats.length : stats.length / 2;
    const isNarrow = availableWidth < columnCount * REGULAR_CELL_WIDTH;

    return (
        <Panel style={style}>
            {chunk(stats, columnCount).map((rowStats) => (
                <View key={rowStats[0].name} style={styles.row}>
                    {rowStats.map(({name, value, otherValue}, columnIndex) => (
                        <StatCell
                            key={name}
                            name={name}
                            value={value}
                            previousValue={isFlipped ? otherValue : null}
                            hasDivider={columnIndex > 0}
                            isNarrow={isNarrow}
                        />
                    ))}
                </View>
            ))}
        </Panel>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row'},
});
