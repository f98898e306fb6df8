import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from 'app/theme/createStylesHook';
import {GAP, SCREEN_MARGIN} from 'app/theme/tokens';
import {Artwork} from '../art/Artwork';
import {CatalogImage} from '../art/CatalogImage';
import {IconButton} from '../IconButton';
import {Overlay} from '../Overlay';
import {STACK_HEADER_HEIGHT} from '../StackHeader';
import {Text} from '../Text';
import {useZoomGesture} from './useZoomGesture';
import {fitImageSize} from './zoomGeometry';

/**
 * Shows a whole image over the screen, with zoom. Until it loads, it has `aspectRatio` and, with a `color`, the artwork of `name`.
 * `description` replaces the label that screen readers get from `name`.
 */
export function ImageViewer({name, description, color, imagePath, aspectRatio = 1, onClose}) {
    const {t} = useTranslation('cards');
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const {width, height} = useWindowDimensions();
    const [imageSize, setImageSize] = useState({width: aspectRatio, height: 1});
    const viewportSize = {width, height};
    const fittedSize = fitImageSize(imageSize, viewportSize);
    const {gesture, imageStyle, backdropStyle, isZoomed, toggleZoom} = useZoomGesture({fittedSize, viewportSize, onDismiss: onClose});

    return (
        <Overlay label={name} onClose={onClose}>
            <StatusBar barStyle="light-content" />
            <Animated.View style={[styles.backdrop, backdropStyle]} />
            <GestureDetector gesture={gesture}>
                <View collapsable={false} style={styles.viewport}>
                    <Animated.View accessible role="img" aria-label={description || t('image.label', {name})} style={[styles.image, fittedSize, imageStyle]}>
                        <CatalogImage
                            imagePath={imagePath}
                            resizeMode="contain"
                            placeholder={color && <Artwork name={name} color={color} borderRadius={0} {...fittedSize} />}
                            onLoad={setImageSize}
                        />
                    </Animated.View>
                </View>
            </GestureDetector>
            <View style={[styles.bar, {top: insets.top, left: insets.left, right: insets.right}]}>
                <IconButton icon={X} variant="onArt" label={t('common:close')} onPress={onClose} />
                {!isZoomed && (
                    <Text variant="heading" color="onArt" maxScale={1.3} numberOfLines={1} style={styles.title}>
                        {name}
                    </Text>
                )}
                <IconButton icon={isZoomed ? ZoomOut : ZoomIn} variant="onArt" label={t(isZoomed ? 'image.zoomOut' : 'image.zoomIn')} onPress={toggleZoom} />
            </View>
            {!isZoomed && (
                <Text variant="caption" color="onArt" maxScale={1.5} style={[styles.hint, {bottom: insets.bottom + SCREEN_MARGIN}]}>
                    {t('image.hint')}
                </Text>
            )}
        </Overlay>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    backdrop: {position: 'absolute', inset: 0, backgroundColor: colors.artShade},
    viewport: {flex: 1, alignItems: 'center', justifyContent: 'center'},
    // Dark lines in a transparent image would vanish on the backdrop.
    image: {backgroundColor: colors.surfaceRaised},
    bar: {
        position: 'absolute',
        height: STACK_HEADER_HEIGHT,
        paddingHorizontal: 10,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: GAP,
        pointerEvents: 'box-none',
    },
    title: {flexShrink: 1},
    hint: {position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN, textAlign: 'center', opacity: 0.7, pointerEvents: 'none'},
}));
