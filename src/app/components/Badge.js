import {StyleSheet, View} from 'react-native';
import {useTheme} from 'app/theme/ThemeProvider';
import {RADIUS} from 'app/theme/tokens';
import {Text} from './Text';

/** `tone` is the name of a color token: `info`, `success`, `warning`, `error`, `textSecondary` or `onArt`. */
export function Badge({label, tone = 'info'}) {
    const {getTintColor} = useTheme();

    return (
        <View style={[styles.badge, {backgroundColor: getTintColor(tone)}]}>
            <Text variant="badge" color={tone} maxScale={1.5}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {paddingHorizontal: 7, paddingVertical: 2, borderRadius: RADIUS.badge},
});
