import {createContext, useContext} from 'react';
import {View} from 'react-native';
import {createStylesHook} from 'app/theme/createStylesHook';
import {GAP, RADIUS, SCREEN_MARGIN, TOUCH_TARGET_SIZE} from 'app/theme/tokens';
import {Text} from './Text';

/** Holds `{title, headerAction}`, because the bottom sheet passes no props of ours to its handle. */
export const SheetHeaderContext = createContext(null);

/** The top of a sheet, which drags it and stays in view while the content scrolls. */
export function SheetHandle() {
    const styles = useStyles();
    const {title, headerAction} = useContext(SheetHeaderContext);

    return (
        <View>
            <View style={styles.indicator} />
            {Boolean(title) && (
                <View style={styles.header}>
                    <Text role="heading" variant="heading" maxScale={1.4} numberOfLines={3} style={styles.title}>
                        {title}
                    </Text>
                    {headerAction}
                </View>
            )}
        </View>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    indicator: {alignSelf: 'center', width: 40, height: 4, marginVertical: 10, borderRadius: RADIUS.pill, backgroundColor: colors.border},
    header: {minHeight: TOUCH_TARGET_SIZE, marginHorizontal: SCREEN_MARGIN, marginBottom: 6, flexDirection: 'row', alignItems: 'center', gap: GAP},
    title: {flex: 1, marginVertical: 6},
}));
