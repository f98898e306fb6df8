import {ScrollView, StyleSheet} from 'react-native';
import {SCREEN_MARGIN} from 'app/theme/tokens';

/** Lays out chips in one row that scrolls sideways, from one screen edge to the other. */
export function ChipRow(scrollViewProps) {
    return (
        <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.row}
            contentContainerStyle={styles.content}
            {...scrollViewProps}
        />
    );
}

const styles = StyleSheet.create({
    row: {flexGrow: 0, flexShrink: 0},
    content: {paddingHorizontal: SCREEN_MARGIN, gap: 8},
});
