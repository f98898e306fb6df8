import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from 'app/theme/createStylesHook';
import {RADIUS} from 'app/theme/tokens';
import {Backdrop} from './Backdrop';
import {Overlay} from './Overlay';
import {Text} from './Text';

/** A centered question. Its children are the fields and buttons that answer it. */
export function Dialog({isOpen, title, message, onClose, children}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();

    if (!isOpen) {
        return null;
    }
    return (
        <Overlay label={title} onClose={onClose}>
            <Backdrop onPress={onClose} />
            <KeyboardAvoidingView behavior="padding" style={styles.frame}>
                <View style={[styles.dialog, {marginTop: insets.top + 16, marginBottom: insets.bottom + 16}]}>
                    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                        <Text role="heading" variant="heading">
                            {title}
                        </Text>
                        <Text color="textSecondary" style={styles.message}>
                            {message}
                        </Text>
                        {children}
                    </ScrollView>
                </View>
            </KeyboardAvoidingView>
        </Overlay>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    frame: {flex: 1, paddingHorizontal: 24, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none'},
    dialog: {
        flexShrink: 1,
        width: '100%',
        maxWidth: 400,
        borderRadius: RADIUS.sheet,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
        overflow: 'hidden',
    },
    content: {padding: 20, gap: 8},
    message: {marginBottom: 10},
}));
