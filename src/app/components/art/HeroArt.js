import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, RadialGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from 'app/theme/ThemeProvider';
import {createHalftonePath, createRaysPath, HALFTONE_OPACITY, RAY_OPACITY} from './burstPaths';
import {CatalogImage} from './CatalogImage';
import {Initials} from './Initials';

/** The fraction of the image's radius from which it fades into the background color. */
const FADE_START = 0.68;

/** Fills its parent with a ray burst around a point, where the image fades into `color`. The left side is shaded for white text. */
export const HeroArt = memo(function HeroArtContent({name, color, imagePath, width, height, centerX, centerY, imageSize}) {
    const {colors} = useTheme();
    const id = useId();
    const radius = imageSize / 2;
    const gradientCircle = {cx: centerX, cy: centerY, r: radius - 1, gradientUnits: 'userSpaceOnUse'};

    const placeholder = (
        <>
            <Svg width={imageSize} height={imageSize} style={StyleSheet.absoluteFill}>
                <Path d={createRaysPath(radius, radius, imageSize)} fill={colors.onArt} fillOpacity={RAY_OPACITY} />
            </Svg>
            <Initials name={name} fontSize={imageSize * 0.42} />
        </>
    );

    return (
        <View aria-hidden style={[styles.art, {backgroundColor: color}]}>
            <View style={[styles.image, {left: centerX - radius, top: centerY - radius, width: imageSize, height: imageSize}]}>
                <CatalogImage imagePath={imagePath} placeholder={placeholder} />
            </View>
            <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
                <Defs>
                    <RadialGradient id={`${id}fade`} {...gradientCircle}>
                        <Stop offset={FADE_START} stopColor={color} stopOpacity="0" />
                        <Stop offset="1" stopColor={color} stopOpacity="1" />
                    </RadialGradient>
                    <RadialGradient id={`${id}rays`} {...gradientCircle}>
                        <Stop offset={FADE_START} stopColor={colors.onArt} stopOpacity="0" />
                        <Stop offset="1" stopColor={colors.onArt} stopOpacity={RAY_OPACITY} />
                    </RadialGradient>
                    <LinearGradient id={`${id}shade`} x1="0" y1={height} x2={centerX} y2={centerY} gradientUnits="userSpaceOnUse">
                        <Stop offset="0" stopColor={colors.artShade} stopOpacity="0.78" />
                        <Stop offset="1" stopColor={colors.artShade} stopOpacity="0" />
                    </LinearGradient>
                </Defs>
                <Rect width={width} height={height} fill={`url(#${id}fade)`} />
                <Path d={createRaysPath(centerX, centerY, width + height)} fill={`url(#${id}rays)`} />
                <Path d={createHalftonePath(160, height, 8)} fill={colors.artShade} fillOpacity={HALFTONE_OPACITY} />
                <Rect width={width} height={height} fill={`url(#${id}shade)`} />
            </Svg>
        </View>
    );
});

const styles = StyleSheet.create({
    art: {position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none'},
    image: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
});
