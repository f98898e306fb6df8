import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Text} from 'app/components/Text';
import {useTheme} from 'app/theme/ThemeProvider';
import {TOUCH_TARGET_SIZE} from 'app/theme/tokens';

export function ProgressLabel({label}) {
    const {colors} = useTheme();

    return (
        <View aria-live="polite" style={styles.row}>
            <ActivityIndicator color={colors.textSecondary} />
            <Text variant="caption" color="textSecondary">
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 8},
});
