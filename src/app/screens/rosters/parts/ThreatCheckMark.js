import {StyleSheet, View} from 'react-native';
import {CheckMark} from 'app/components/CheckMark';
import {ThreatBadge} from 'app/components/ThreatBadge';
import {useTheme} from 'app/theme/ThemeProvider';
import {GAP} from 'app/theme/tokens';

/** The end of a selectable card row: its `threat`, unless null, and a CheckMark. At large text they are stacked, to leave room for the name. */
export function ThreatCheckMark({threat, ...checkMarkProps}) {
    const {isLargeText} = useTheme();

    return (
        <View style={isLargeText ? styles.column : styles.row}>
            {threat !== null && <ThreatBadge threat={threat} />}
            <CheckMark {...checkMarkProps} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: GAP},
    column: {alignItems: 'center', gap: 6},
});
