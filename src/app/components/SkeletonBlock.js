import {View} from 'react-native';
import {useTheme} from 'app/theme/ThemeProvider';
import {RADIUS} from 'app/theme/tokens';

export function SkeletonBlock({width, height, borderRadius = RADIUS.badge, style}) {
    const {colors} = useTheme();
    return <View style={[{width, height, borderRadius, backgroundColor: colors.surfaceRaised}, style]} />;
}
