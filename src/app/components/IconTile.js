import {View} from 'react-native';
import {createStylesHook} from 'app/theme/createStylesHook';
import {RADIUS} from 'app/theme/tokens';
import {Icon} from './Icon';

/** The leading square of a row that has no art. It holds `icon`, or else its children. */
export function IconTile({icon, color, size = 44, children}) {
    const styles = useStyles();
    return <View style={[styles.tile, {width: size, height: size}]}>{icon ? <Icon icon={icon} color={color} /> : children}</View>;
}

const useStyles = createStylesHook(({colors}) => ({
    tile: {borderRadius: RADIUS.thumbnail, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceRaised},
}));
