import {memo, useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, Path, RadialGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from 'app/theme/ThemeProvider';
import {createHalftonePath, createRaysPath, HALFTONE_OPACITY, RAY_OPACITY} from './burstPaths';

const RAYS_PATH = createRaysPath(50, 50, 75);
const HALFTONE_PATH = createHalftonePath(50, 100, 4);

/** Fills its parent with a centered ray burst. Thumbnails leave out the halftone, which they are too small to show. */
export const RayBurst = memo(function RayBurstContent({color, hasHalftone = false}) {
    const {colors} = useTheme();
    const gradientId = useId();

    return (
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice" style={StyleSheet.absoluteFill}>
            <Defs>
                <RadialGradient id={gradientId} cx="50" cy="50" r="72" gradientUnits="userSpaceOnUse">
                    <Stop offset="0.3" stopColor={colors.artShade} stopOpacity="0" />
                    <Stop offset="1" stopColor={colors.artShade} stopOpacity="0.45" />
                </RadialGradient>
            </Defs>
            <Rect width="100" height="100" fill={color} />
            <Path d={RAYS_PATH} fill={colors.onArt} fillOpacity={RAY_OPACITY} />
            {hasHalftone && <Path d={HALFTONE_PATH} fill={colors.artShade} fillOpacity={HALFTONE_OPACITY} />}
            <Rect width="100" height="100" fill={`url(#${gradientId})`} />
        </Svg>
    );
});
