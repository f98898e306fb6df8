import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GAP, SCREEN_MARGIN} from 'app/theme/tokens';

/** A screen's scrolling body. Set `hasBottomInset` when neither the tab bar nor a footer lies below it. */
export function ScreenScrollView({hasBottomInset = false, contentContainerStyle, ...scrollViewProps}) {
    const insets = useSafeAreaInsets();
    const paddingBottom = SCREEN_MARGIN + (hasBottomInset ? insets.bottom : 0);

    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, {paddingBottom}, contentContainerStyle]} {...scrollViewProps} />
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, gap: GAP},
});
