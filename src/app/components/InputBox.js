import {createContext, useContext, useState} from 'react';
import {TextInput, View} from 'react-native';
import {createStylesHook} from 'app/theme/createStylesHook';
import {useTheme} from 'app/theme/ThemeProvider';
import {RADIUS, TOUCH_TARGET_SIZE} from 'app/theme/tokens';

/** Holds the text input component. A Sheet replaces it with the one that moves the sheet above the keyboard. */
export const TextInputContext = createContext(TextInput);

/** The bordered text input that SearchField and TextField share. */
export function InputBox({leading, trailing, hasError = false, style, inputStyle, onFocus, onBlur, ...inputProps}) {
    const Input = useContext(TextInputContext);
    const {colors, isDark} = useTheme();
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);

    function handleFocus(event) {
        setIsFocused(true);
        onFocus?.(event);
    }

    function handleBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
    }

    return (
        <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid, style]}>
            {leading}
            <Input
                allowFontScaling={false}
                keyboardAppearance={isDark ? 'dark' : 'light'}
                placeholderTextColor={colors.textSecondary}
                cursorColor={colors.link}
                onFocus={handleFocus}
                onBlur={handleBlur}
                style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
                {...inputProps}
            />
            {trailing}
        </View>
    );
}

const useStyles = createStylesHook(({colors, getTextStyle}) => {
    // A line height on a single-line input shifts its text off center on iOS.
    const {lineHeight, ...fontStyle} = getTextStyle('body');

    return {
        box: {
            padding: 1,
            borderWidth: 1,
            borderRadius: RADIUS.control,
            borderColor: colors.border,
            backgroundColor: colors.surface,
            flexDirection: 'row',
            alignItems: 'center',
        },
        focused: {padding: 0, borderWidth: 2, borderColor: colors.link},
        invalid: {borderColor: colors.error},
        input: {...fontStyle, flex: 1, minWidth: 0, minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 12, paddingVertical: 8, color: colors.text},
        multiline: {minHeight: 96, paddingVertical: 11, lineHeight, verticalAlign: 'top'},
    };
});
