import {Children, Fragment} from 'react';
import {View} from 'react-native';
import {createStylesHook} from 'app/theme/createStylesHook';
import {RADIUS} from 'app/theme/tokens';

/** A rounded surface. Its children are rows with a divider between them, or with `isPadded` one block of content. */
export function Panel({isPadded = false, style, children, ...viewProps}) {
    const styles = useStyles();

    const renderRow = (row, index) => (
        <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
        </Fragment>
    );

    return (
        <View style={[styles.panel, isPadded && styles.padded, style]} {...viewProps}>
            {isPadded ? children : Children.toArray(children).map(renderRow)}
        </View>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    panel: {borderRadius: RADIUS.panel, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface, overflow: 'hidden'},
    padded: {padding: 14},
    divider: {height: 1, backgroundColor: colors.border},
}));
