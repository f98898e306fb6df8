import {Platform, useWindowDimensions, View} from 'react-native';
import {createStylesHook} from 'app/theme/createStylesHook';
import {useTheme} from 'app/theme/ThemeProvider';
import {SymbolIcon} from './SymbolIcon';
import {SYMBOL_ICONS} from './symbolIcons';

// Fractions of the font size.
const CAP_HEIGHT_RATIO = 0.7;
const SIDE_BEARING_RATIO = 0.07;

/**
 * A game symbol inside a Text of the given `variant`. An unknown symbol is shown as its word.
 * A phone's screen reader skips a view inside a Text, so that Text needs an `aria-label` with the symbol's word in it.
 */
export function GameSymbol({name, variant = 'body', isStruckThrough = false}) {
    const styles = useStyles();
    const {getTextStyle} = useTheme();
    const {fontScale} = useWindowDimensions();

    if (!SYMBOL_ICONS.has(name)) {
        return name;
    }

    // An inline view stands on the baseline. It is as tall as a capital, so it never moves the line, and the icon overflows it evenly.
    const size = getTextStyle(variant).fontSize;
    const sideBearing = size * SIDE_BEARING_RATIO;
    const capHeight = size * CAP_HEIGHT_RATIO;
    // Android multiplies the space that it reserves for an inline view by the system's font scale.
    const reservedSpaceScale = Platform.OS === 'android' ? fontScale : 1;

    return (
        <View role="img" aria-label={name} style={{width: (size + 2 * sideBearing) / reservedSpaceScale, height: capHeight / reservedSpaceScale}}>
            <View style={[styles.icon, {left: sideBearing, top: (capHeight - size) / 2}]}>
                <SymbolIcon name={name} size={size} color={isStruckThrough ? 'textSecondary' : undefined} />
                {isStruckThrough && <View style={styles.strikeThrough} />}
            </View>
        </View>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    icon: {position: 'absolute'},
    strikeThrough: {position: 'absolute', left: -1, right: -1, top: '50%', height: 2, backgroundColor: colors.error},
}));
