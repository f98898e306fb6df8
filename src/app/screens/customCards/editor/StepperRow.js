import {StyleSheet, View} from 'react-native';
import {SymbolIcon} from 'app/components/cardText/SymbolIcon';
import {Stepper} from 'app/components/Stepper';
import {Text} from 'app/components/Text';

/** A labelled Stepper over `range`, a `{min, max}` object. */
export function StepperRow({label, hint, symbolName, range, style, ...stepperProps}) {
    return (
        <View style={[styles.row, style]}>
            {symbolName && <SymbolIcon name={symbolName} size={20} />}
            <View style={styles.texts}>
                <Text variant="bodyStrong">{label}</Text>
                {Boolean(hint) && (
                    <Text variant="caption" color="textSecondary">
                        {hint}
                    </Text>
                )}
            </View>
            <Stepper label={label} minValue={range.min} maxValue={range.max} {...stepperProps} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 10},
    texts: {flex: 1},
});
