import {applyOpacity} from 'app/theme/createTheme';
import {useTheme} from 'app/theme/ThemeProvider';
import {getInitials} from 'server/domain/getInitials';
import {Text} from '../Text';

/** Stands in for an emblem. It is part of the picture, so it ignores the text size and is hidden from screen readers. */
export function Initials({name, fontSize}) {
    const {colors} = useTheme();
    const shadowOffset = fontSize / 20;
    const style = {
        fontSize,
        lineHeight: fontSize * 1.2,
        // Italic capitals overhang their text box, which Android clips.
        paddingHorizontal: fontSize / 8,
        textShadowColor: applyOpacity(colors.artShade, 0.45),
        textShadowOffset: {width: shadowOffset, height: shadowOffset},
        textShadowRadius: 1,
    };

    return (
        <Text aria-hidden variant="screenTitle" color="onArt" numberOfLines={1} style={style}>
            {getInitials(name)}
        </Text>
    );
}
