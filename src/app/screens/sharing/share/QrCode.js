import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import QRCodeSvg from 'react-native-qrcode-svg';
import {RayBurst} from 'app/components/art/RayBurst';
import {Skeleton} from 'app/components/Skeleton';
import {SkeletonBlock} from 'app/components/SkeletonBlock';
import {useTheme} from 'app/theme/ThemeProvider';
import {RADIUS} from 'app/theme/tokens';

const MAX_SIZE = 190;
const SIZE_PER_WINDOW_HEIGHT = 0.24;
/** Scanners need a light margin of about four modules. */
const QUIET_ZONE_RATIO = 0.11;

/** A QR code of `url` on a ray burst, dark on white in both themes. Without `url` it is a skeleton of the same size. */
export function QrCode({url, color}) {
    const {t} = useTranslation('sharing');
    const {colors} = useTheme();
    const size = Math.round(Math.min(useWindowDimensions().height * SIZE_PER_WINDOW_HEIGHT, MAX_SIZE));
    const padding = Math.round(size * QUIET_ZONE_RATIO);

    if (!url) {
        return (
            <Skeleton>
                <SkeletonBlock width="100%" height={size + 4 * padding} borderRadius={RADIUS.panel} />
            </Skeleton>
        );
    }

    return (
        <View accessible role="img" aria-label={t('link.qrCode')} style={[styles.art, {height: size + 4 * padding, backgroundColor: color}]}>
            <RayBurst color={color} hasHalftone />
            <View style={[styles.code, {padding, backgroundColor: colors.onArt}]}>
                <QRCodeSvg value={url} size={size} color={colors.artShade} backgroundColor={colors.onArt} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    art: {borderRadius: RADIUS.panel, overflow: 'hidden', alignItems: 'center', justifyContent: 'center'},
    code: {borderRadius: RADIUS.panel},
});
