import {Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from 'app/theme/createStylesHook';
import {GAP, SCREEN_MARGIN} from 'app/theme/tokens';

/** The actions at the bottom of a screen or sheet, clear of the system's bar. */
export function ActionBar({style, ...viewProps}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    // The iOS inset includes a margin above the home indicator. Android's ends at the edge of the navigation bar.
    const paddingBottom = Platform.OS === 'android' ? insets.bottom + GAP : Math.max(insets.bottom, GAP);

    return <View style={[styles.bar, {paddingBottom}, style]} {...viewProps} />;
}

const useStyles = createStylesHook(({colors}) => ({
    bar: {paddingHorizontal: SCREEN_MARGIN, paddingTop: GAP, gap: 10, backgroundColor: colors.surface},
}));
