import {View} from 'react-native';
import {createStylesHook} from 'app/theme/createStylesHook';
import {RADIUS} from 'app/theme/tokens';
import {Icon} from './Icon';

/** The leading square of a row that has no art. It holds `icon`, or else its children. */
export function IconTile({icon, color, children}) {
    const styles = useStyles();
    return <View style={styles.tile}>{icon ? <Icon icon={icon} color={color} /> : children}</View>;
}

const useStyles = createStylesHook(({colors}) => ({
    tile: {width: 44, height: 44, borderRadius: RADIUS.thumbnail, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceRaised},
}));
