import {Text as NativeText} from 'react-native';
import {useTheme} from 'app/theme/ThemeProvider';
import {getFontStyle} from 'app/theme/tokens';

/** A run inside a Text. It inherits whatever `font` (a key of FONTS) and `color` (a token name) leave unset. */
export function Span({font, color, style, ...textProps}) {
    const {colors} = useTheme();
    return <NativeText allowFontScaling={false} style={[font && getFontStyle(font), color && {color: colors[color]}, style]} {...textProps} />;
}
