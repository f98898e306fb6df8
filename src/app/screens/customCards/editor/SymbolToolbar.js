import Bold from 'lucide-react-native/icons/bold';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {SymbolIcon} from 'app/components/cardText/SymbolIcon';
import {Icon} from 'app/components/Icon';
import {Text} from 'app/components/Text';
import {Touchable} from 'app/components/Touchable';
import {createStylesHook} from 'app/theme/createStylesHook';
import {GAP, RADIUS} from 'app/theme/tokens';
import {SYMBOL_NAMES} from 'server/domain/symbols';

/** Elements that keep their identity, so that React skips the drawings on each keystroke. */
const SYMBOL_KEYS = SYMBOL_NAMES.map((symbol) => ({symbol, icon: <SymbolIcon name={symbol} size={20} />}));

export function SymbolToolbar({onSymbolPress, onBoldPress}) {
    const {t} = useTranslation('customCards');
    const styles = useStyles();

    const renderKey = ({caption, label, icon, onPress}) => (
        <Touchable key={caption} aria-label={label} onPress={onPress} style={styles.key}>
            {icon}
            <Text variant="caption" color="textSecondary" style={styles.caption}>
                {caption}
            </Text>
        </Touchable>
    );

    return (
        <ScrollView
            horizontal
            role="toolbar"
            keyboardShouldPersistTaps="always"
            showsHorizontalScrollIndicator={false}
            style={styles.toolbar}
            contentContainerStyle={styles.keys}>
            {renderKey({caption: t('ability.bold'), label: t('ability.bold'), icon: <Icon icon={Bold} />, onPress: onBoldPress})}
            {SYMBOL_KEYS.map(({symbol, icon}) =>
                renderKey({caption: symbol, label: t('ability.insertSymbol', {symbol}), icon, onPress: () => onSymbolPress(symbol)}),
            )}
        </ScrollView>
    );
}

const useStyles = createStylesHook(({colors, textScale}) => ({
    // The keys scroll to the edges of the surrounding panel.
    toolbar: {marginHorizontal: -GAP, marginBottom: 8},
    keys: {paddingHorizontal: GAP, gap: 6},
    key: {
        // On common phone widths this cuts the last visible key off, which shows that the row scrolls.
        minWidth: 57,
        paddingHorizontal: 6,
        paddingTop: 7,
        paddingBottom: 4,
        borderRadius: RADIUS.thumbnail,
        alignItems: 'center',
        gap: 1,
        backgroundColor: colors.surfaceRaised,
    },
    caption: {fontSize: 12 * textScale, lineHeight: 16 * textScale, textTransform: 'capitalize'},
}));
