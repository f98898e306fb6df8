import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStylesHook} from 'app/theme/createStylesHook';
import {RADIUS} from 'app/theme/tokens';
import {IconButton} from './IconButton';
import {Text} from './Text';

/**
 * Steps an integer from `minValue` to `maxValue`. `label` completes "Increase …" and "Decrease …".
 * With `onUnderflow`, the minus button stays pressable at `minValue` and calls it, so that the owner can explain the minimum.
 */
export function Stepper({label, value, valueText = value, minValue, maxValue, onChange, onUnderflow, style}) {
    const {t} = useTranslation();
    const styles = useStyles();
    const isAtMinimum = value <= minValue;

    return (
        <View role="group" aria-label={label} style={[styles.stepper, style]}>
            <IconButton
                icon={Minus}
                iconSize={18}
                label={t('decrease', {label})}
                isDisabled={isAtMinimum && !onUnderflow}
                onPress={isAtMinimum ? onUnderflow : () => onChange(value - 1)}
                style={isAtMinimum && styles.dimmed}
            />
            <Text aria-live="polite" variant="button" maxScale={1.5} style={styles.value}>
                {valueText}
            </Text>
            <IconButton icon={Plus} iconSize={18} label={t('increase', {label})} isDisabled={value >= maxValue} onPress={() => onChange(value + 1)} />
        </View>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    stepper: {flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.control, backgroundColor: colors.surfaceRaised},
    dimmed: {opacity: 0.4},
    value: {minWidth: 20, marginHorizontal: -4, textAlign: 'center', pointerEvents: 'none'},
}));
