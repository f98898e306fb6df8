import Heart from 'lucide-react-native/icons/heart';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStylesHook} from 'app/theme/createStylesHook';
import {useTheme} from 'app/theme/ThemeProvider';
import {SymbolIcon} from '../cardText/SymbolIcon';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {describeStat} from './describeStat';

const SYMBOL_PROPS_BY_STAT = {
    speed: {name: 'speed', color: 'textSecondary'},
    size: {name: 'size', color: 'textSecondary'},
    physicalDefense: {name: 'physical'},
    energyDefense: {name: 'energy'},
    mysticDefense: {name: 'mystic'},
};

/** A `previousValue` other than null marks the stat as changed. */
export function StatCell({name, value, previousValue, hasDivider, isNarrow}) {
    const {t} = useTranslation('cards');
    const styles = useStyles();
    const iconSize = Math.round(useTheme().getTextStyle('heading').fontSize * 0.68);
    const isChanged = previousValue !== null;

    return (
        <View
            accessible
            role="img"
            aria-label={describeStat(name, value, previousValue, t)}
            style={[styles.cell, hasDivider && styles.divider, isChanged && styles.changed]}>
            <View style={styles.valueLine}>
                {name === 'stamina' ? (
                    <Icon icon={Heart} size={iconSize} color="textSecondary" />
                ) : (
                    <SymbolIcon size={iconSize} {...SYMBOL_PROPS_BY_STAT[name]} />
                )}
                <Text variant="heading" color={isChanged ? 'warning' : 'text'}>
                    {name === 'speed' ? t(`speedInitial.${value}`) : value}
                </Text>
            </View>
            <Text variant="caption" color={isChanged ? 'warning' : 'textSecondary'} style={[styles.label, isNarrow && styles.narrowLabel]}>
                {t(`stat.label.${name}`)}
            </Text>
            {isChanged && <View style={styles.changeMarker} />}
        </View>
    );
}

const useStyles = createStylesHook(({colors, getTintColor, textScale}) => ({
    cell: {flex: 1, paddingVertical: 10, alignItems: 'center', gap: 1},
    divider: {borderLeftWidth: 1, borderColor: colors.border},
    changed: {backgroundColor: getTintColor('warning')},
    changeMarker: {position: 'absolute', left: 0, right: 0, bottom: 0, height: 3, backgroundColor: colors.warning},
    valueLine: {flexDirection: 'row', alignItems: 'center', gap: 3},
    label: {fontSize: 12 * textScale, lineHeight: 16 * textScale, letterSpacing: -0.2},
    narrowLabel: {fontSize: 11 * textScale},
}));
