import Plus from 'lucide-react-native/icons/plus';
import {createStylesHook} from 'app/theme/createStylesHook';
import {RADIUS} from 'app/theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** The open slot that adds an item to the list above it. With `isFull` it is dimmed but still pressable, so that `onPress` can name the limit. */
export function DashedButton({label, isFull = false, style, ...touchableProps}) {
    const styles = useStyles();

    return (
        <Touchable style={[styles.slot, isFull && styles.full, style]} {...touchableProps}>
            <Icon icon={Plus} color="textSecondary" />
            <Text variant="bodyStrong" color="textSecondary" style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    slot: {
        minHeight: 48,
        paddingHorizontal: 16,
        paddingVertical: 8,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.textSecondary,
        borderRadius: RADIUS.control,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
    },
    full: {borderColor: colors.border},
    label: {flexShrink: 1},
}));
