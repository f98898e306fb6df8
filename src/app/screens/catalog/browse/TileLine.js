import {StyleSheet, View} from 'react-native';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {GAP, SCREEN_MARGIN} from 'app/theme/tokens';
import {EntryTile} from './EntryTile';

/** One line of the grid. Its tiles have equal heights, and are keyed by column so that the list can recycle them. */
export function TileLine({entries, columnCount, onPress}) {
    const tileWidth = (useContentWidth() - 2 * SCREEN_MARGIN + GAP) / columnCount - GAP;

    return (
        <View style={styles.line}>
            {entries.map((entry, column) => (
                <EntryTile key={column} entry={entry} width={tileWidth} onPress={onPress} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    line: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: GAP, flexDirection: 'row', gap: GAP},
});
