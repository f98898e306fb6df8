import {View} from 'react-native';
import {useGutterWidth} from 'app/hooks/useGutterWidth';
import {createStylesHook} from 'app/theme/createStylesHook';
import {ActionBar} from './ActionBar';

/** The bar that keeps a screen's main action within reach of the thumb. Its background spans the window, as the tab bar's does. */
export function ScreenFooter(actionBarProps) {
    const styles = useStyles();
    const gutterWidth = useGutterWidth();

    return (
        <View style={[styles.footer, {marginHorizontal: -gutterWidth, paddingHorizontal: gutterWidth}]}>
            <ActionBar {...actionBarProps} />
        </View>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    footer: {borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
}));
