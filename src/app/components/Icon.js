import {View} from 'react-native';
import {useTheme} from 'app/theme/ThemeProvider';

/** Draws a Lucide icon in a token color. Icons are decorative: the control or the text beside them carries the label. */
export function Icon({icon: LucideIcon, size = 20, color = 'text', ...iconProps}) {
    const {colors} = useTheme();

    return (
        <View aria-hidden>
            <LucideIcon size={size} color={colors[color]} {...iconProps} />
        </View>
    );
}
