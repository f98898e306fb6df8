import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {Icon} from 'app/components/Icon';
import {Text} from 'app/components/Text';
import {Touchable} from 'app/components/Touchable';
import {createStylesHook} from 'app/theme/createStylesHook';
import {RADIUS} from 'app/theme/tokens';

/** The open slot at the end of a section. */
export function AddCardsButton({roster, section, onPress}) {
    const {t} = useTranslation('rosters');
    const styles = useStyles();
    const cardCount = roster.sections[section].length;

    return (
        <Touchable
            onPress={() => onPress(section)}
            style={[styles.slot, cardCount > 0 && styles.belowCards, cardCount >= roster.limits[section] && styles.full]}>
            <Icon icon={Plus} color="textSecondary" />
            <Text variant="bodyStrong" color="textSecondary" style={styles.label}>
                {t(`add.${section}`)}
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
    belowCards: {marginTop: 10},
    full: {borderColor: colors.border},
    label: {flexShrink: 1},
}));
