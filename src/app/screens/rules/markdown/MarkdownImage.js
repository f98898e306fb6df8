import {useLayoutState} from '@shopify/flash-list';
import ImageIcon from 'lucide-react-native/icons/image';
import {useState} from 'react';
import {View} from 'react-native';
import {CatalogImage} from 'app/components/art/CatalogImage';
import {Icon} from 'app/components/Icon';
import {createStylesHook} from 'app/theme/createStylesHook';
import {RADIUS} from 'app/theme/tokens';
import {EnlargeButton, HINT_HEIGHT} from './EnlargeButton';
import {MarkdownStack} from './MarkdownStack';
import {MarkdownText} from './MarkdownText';

const DEFAULT_ASPECT_RATIO = 16 / 9;

/** The list unmounts blocks that are off screen. An image that returns at its known size does not shift the text. */
const aspectRatiosByImagePath = new Map();

export function MarkdownImage({node}) {
    const styles = useStyles();
    const [aspectRatio, setAspectRatio] = useLayoutState(aspectRatiosByImagePath.get(node.imagePath));
    const [isLoaded, setIsLoaded] = useState(false);

    function handleLoad({width, height}) {
        aspectRatiosByImagePath.set(node.imagePath, width / height);
        setAspectRatio(width / height);
        setIsLoaded(true);
    }

    return (
        <MarkdownStack>
            <View style={[styles.frame, aspectRatio && styles.frameWithHint]}>
                <View aria-hidden style={[styles.image, {aspectRatio: aspectRatio ?? DEFAULT_ASPECT_RATIO}]}>
                    <CatalogImage
                        imagePath={node.imagePath}
                        resizeMode="contain"
                        placeholder={<Icon icon={ImageIcon} size={40} color="textSecondary" />}
                        onLoad={handleLoad}
                    />
                </View>
                {isLoaded && <EnlargeButton node={node} aspectRatio={aspectRatio} />}
            </View>
            <MarkdownText node={node} variant="caption" color="textSecondary" style={styles.caption} />
        </MarkdownStack>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    frame: {borderRadius: RADIUS.panel, overflow: 'hidden', backgroundColor: colors.surfaceRaised},
    frameWithHint: {paddingBottom: HINT_HEIGHT},
    image: {alignItems: 'center', justifyContent: 'center'},
    caption: {textAlign: 'center'},
}));
