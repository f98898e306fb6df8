import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStylesHook} from 'app/theme/createStylesHook';
import {RADIUS} from 'app/theme/tokens';
import {IconButton} from './IconButton';
import {Text} from './Text';

/** Steps an integer from `minValue` to `maxValue`. `label` completes "Increase …" and "Decrease …". */
export function Stepper({label, value, valueText = value, minValue, maxValue, onChange, style}) {
    const {t} = useTranslation();
    const styles = useStyles();

    return (
        <View role="group" aria-label={label} style={[styles.stepper, style]}>
            <IconButton icon={Minus} iconSize={18} label={t('decrease', {label})} isDisabled={value <= minValue} onPress={() => onChange(value - 1)} />
            <Text aria-live="polite" variant="button" maxScale={1.5} style={styles.value}>
                {valueText}
            </Text>
            <IconButton icon={Plus} iconSize={18} label={t('increase', {label})} isDisabled={value >= maxValue} onPress={() => onChange(value + 1)} />
        </View>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    stepper: {flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.control, backgroundColor: colors.surfaceRaised},
    value: {minWidth: 20, marginHorizontal: -4, textAlign: 'center', pointerEvents: 'none'},
}));
