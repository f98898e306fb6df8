import {KeyboardAvoidingView, Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {createStylesHook} from 'app/theme/createStylesHook';

/**
 * The frame of every screen: a centered column that stays clear of the status bar and the keyboard.
 * Set `hasKeyboardInsets` if its scroll view has `automaticallyAdjustKeyboardInsets`, which avoids the keyboard on iOS only.
 */
export function Screen({hasTopInset = true, hasKeyboardInsets = false, children}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const width = useContentWidth();

    return (
        <KeyboardAvoidingView behavior="padding" enabled={!hasKeyboardInsets || Platform.OS !== 'ios'} style={styles.screen}>
            <View style={[styles.column, {width}, hasTopInset && {paddingTop: insets.top}]}>{children}</View>
        </KeyboardAvoidingView>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    screen: {flex: 1, alignItems: 'center', backgroundColor: colors.background},
    column: {flex: 1},
}));
