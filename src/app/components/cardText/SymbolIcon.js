import {Icon} from '../Icon';
import {SYMBOL_ICONS} from './symbolIcons';

/** The decorative icon of a known game symbol, for use outside running text. `color` overrides the symbol's own color token. */
export function SymbolIcon({name, size, color}) {
    const {icon, colorName} = SYMBOL_ICONS.get(name);

    return <Icon icon={icon} size={size} color={color ?? colorName} strokeWidth={2.25} />;
}
