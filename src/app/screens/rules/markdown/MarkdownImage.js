import {useLayoutState} from '@shopify/flash-list';
import ImageIcon from 'lucide-react-native/icons/image';
import {View} from 'react-native';
import {CatalogImage} from 'app/components/art/CatalogImage';
import {Icon} from 'app/components/Icon';
import {createStylesHook} from 'app/theme/createStylesHook';
import {RADIUS} from 'app/theme/tokens';
import {MarkdownStack} from './MarkdownStack';
import {MarkdownText} from './MarkdownText';

const DEFAULT_ASPECT_RATIO = 16 / 9;

/** The list unmounts blocks that are off screen. An image that returns at its known size does not shift the text. */
const aspectRatiosByImagePath = new Map();

export function MarkdownImage({node}) {
    const styles = useStyles();
    const [aspectRatio, setAspectRatio] = useLayoutState(aspectRatiosByImagePath.get(node.imagePath) ?? DEFAULT_ASPECT_RATIO);

    function handleLoad({width, height}) {
        aspectRatiosByImagePath.set(node.imagePath, width / height);
        setAspectRatio(width / height);
    }

    return (
        <MarkdownStack>
            <View aria-hidden style={[styles.frame, {aspectRatio}]}>
                <CatalogImage
                    imagePath={node.imagePath}
                    resizeMode="contain"
                    placeholder={<Icon icon={ImageIcon} size={40} color="textSecondary" />}
                    onLoad={handleLoad}
                />
            </View>
            <MarkdownText node={node} variant="caption" color="textSecondary" style={styles.caption} />
        </MarkdownStack>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    frame: {borderRadius: RADIUS.panel, overflow: 'hidden', alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceRaised},
    caption: {textAlign: 'center'},
}));
