import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from 'app/theme/ThemeProvider';
import {Text} from './Text';

const HEXAGON_PATH = 'M17 0l17 9.5v19L17 38 0 28.5v-19z';
const HEXAGON_ASPECT_RATIO = 34 / 38;

const VARIANTS = {
    neutral: {fillColor: 'text', numberColor: 'background'},
    accent: {fillColor: 'accent', numberColor: 'onAccent'},
    // The outline separates the badge from a white emblem.
    onArt: {fillColor: 'onArt', numberColor: 'onAccent', outlineWidth: 2},
};

/** `size` is the height at the default text size. */
export function ThreatBadge({threat, variant = 'neutral', size = 38}) {
    const {t} = useTranslation();
    const {colors, textScale} = useTheme();
    const {fillColor, numberColor, outlineWidth = 0} = VARIANTS[variant];
    const height = Math.round(size * Math.min(textScale, 1.25));
    const width = Math.round(height * HEXAGON_ASPECT_RATIO);
    const viewBox = [-outlineWidth / 2, -outlineWidth / 2, 34 + outlineWidth, 38 + outlineWidth].join(' ');

    return (
        <View accessible role="img" aria-label={t('threat', {threat})} style={[styles.badge, {width, height}]}>
            <Svg width={width} height={height} viewBox={viewBox} style={StyleSheet.absoluteFill}>
                <Path d={HEXAGON_PATH} fill={colors[fillColor]} stroke={colors[numberColor]} strokeWidth={outlineWidth} />
            </Svg>
            <Text variant="rowTitle" color={numberColor} style={{fontSize: height * 0.56, lineHeight: height * 0.7}}>
                {threat}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {alignItems: 'center', justifyContent: 'center'},
});
