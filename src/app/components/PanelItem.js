import {View} from 'react-native';
import {createStylesHook} from 'app/theme/createStylesHook';
import {RADIUS} from 'app/theme/tokens';

/** One row's slice of a Panel, for virtualized lists, whose rows have no common parent. */
export function PanelItem({isFirst, isLast, style, children}) {
    const styles = useStyles();
    return <View style={[styles.item, isFirst && styles.first, isLast && styles.last, style]}>{children}</View>;
}

const useStyles = createStylesHook(({colors}) => ({
    // The padding stands in for the top border, so that a recycled row keeps its height when it becomes the first.
    item: {paddingTop: 1, borderWidth: 1, borderTopWidth: 0, borderColor: colors.border, backgroundColor: colors.surface, overflow: 'hidden'},
    first: {paddingTop: 0, borderTopWidth: 1, borderTopLeftRadius: RADIUS.panel, borderTopRightRadius: RADIUS.panel},
    last: {borderBottomLeftRadius: RADIUS.panel, borderBottomRightRadius: RADIUS.panel},
}));
