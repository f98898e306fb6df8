import {StyleSheet} from 'react-native';
import {TOUCH_TARGET_SIZE} from 'app/theme/tokens';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** An action without a fill, such as "Cancel" or "Reset". */
export function TextButton({label, color = 'link', variant = 'bodyStrong', style, ...touchableProps}) {
    return (
        <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
            <Text variant={variant} color={color} maxScale={1.5} style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center'},
    label: {textAlign: 'center'},
});
