import range from 'lodash/range';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {Text} from 'app/components/Text';
import {createStylesHook} from 'app/theme/createStylesHook';
import {useTheme} from 'app/theme/ThemeProvider';
import {RADIUS} from 'app/theme/tokens';
import {SIGN_IN_CODE_LENGTH} from 'server/domain/limits';
import {parseCodeInput} from 'server/domain/parseCodeInput';

/** One invisible input lies over the cells, so that paste, autofill and screen readers see a single field. */
export function CodeField({code, hasError, onChange}) {
    const {t} = useTranslation('account');
    const {isDark} = useTheme();
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);

    const renderCell = (index) => (
        <View key={index} style={[styles.cell, isFocused && index === code.length && styles.activeCell, hasError && styles.invalidCell]}>
            <Text variant="heading" style={styles.digit}>
                {code[index]}
            </Text>
        </View>
    );

    return (
        <View>
            <View aria-hidden style={styles.cells}>
                {range(SIGN_IN_CODE_LENGTH).map(renderCell)}
            </View>
            <TextInput
                aria-label={t('signIn.codeLabel')}
                value={code}
                autoFocus
                autoComplete="one-time-code"
                inputMode="numeric"
                keyboardAppearance={isDark ? 'dark' : 'light'}
                onChangeText={(text) => onChange(parseCodeInput(text, code))}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={styles.input}
            />
        </View>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    cells: {flexDirection: 'row', gap: 8},
    cell: {
        flex: 1,
        height: 62,
        padding: 1,
        borderRadius: RADIUS.control,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
        alignItems: 'center',
        justifyContent: 'center',
    },
    activeCell: {padding: 0, borderWidth: 2, borderColor: colors.link},
    invalidCell: {borderColor: colors.error},
    digit: {fontSize: 32, lineHeight: 38},
    // iOS sends no touches to a view whose opacity is below 0.01, and the paste menu needs them.
    input: {position: 'absolute', inset: 0, opacity: 0.02, color: colors.surface},
}));
