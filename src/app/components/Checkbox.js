import {StyleSheet} from 'react-native';
import {TOUCH_TARGET_SIZE} from 'app/theme/tokens';
import {CheckMark} from './CheckMark';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** `labelPosition` is `start` (a full-width row), `end`, or `hidden` (read by screen readers only). A press checks one that `isUnknown`. */
export function Checkbox({label, labelPosition = 'start', isChecked, isUnknown = false, onChange, style, ...touchableProps}) {
    return (
        <Touchable
            role="checkbox"
            aria-label={label}
            aria-checked={isUnknown ? 'mixed' : isChecked}
            onPress={() => onChange(!isChecked)}
            style={[styles.target, styles[labelPosition], style]}
            {...touchableProps}>
            <CheckMark isChecked={isChecked} isUnknown={isUnknown} />
            {labelPosition !== 'hidden' && (
                <Text variant="bodyStrong" style={styles.label}>
                    {label}
                </Text>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: {minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, alignItems: 'center', gap: 10},
    start: {flexDirection: 'row-reverse', justifyContent: 'space-between'},
    end: {flexDirection: 'row'},
    hidden: {justifyContent: 'center'},
    label: {flexShrink: 1},
});
