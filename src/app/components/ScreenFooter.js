import {Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from 'app/theme/createStylesHook';
import {GAP, SCREEN_MARGIN} from 'app/theme/tokens';

/** The bar that keeps a screen's main action within reach of the thumb. */
export function ScreenFooter({style, ...viewProps}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    // The iOS inset includes a margin above the home indicator. Android's ends at the edge of the navigation bar.
    const paddingBottom = Platform.OS === 'android' ? insets.bottom + GAP : Math.max(insets.bottom, GAP);

    return <View style={[styles.footer, {paddingBottom}, style]} {...viewProps} />;
}

const useStyles = createStylesHook(({colors}) => ({
    footer: {paddingHorizontal: SCREEN_MARGIN, paddingTop: GAP, gap: 10, borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
}));
