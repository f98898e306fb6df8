import Maximize2 from 'lucide-react-native/icons/maximize-2';
import {useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from 'app/components/Icon';
import {ImageViewer} from 'app/components/imageViewer/ImageViewer';
import {Text} from 'app/components/Text';
import {Touchable} from 'app/components/Touchable';
import {createStylesHook} from 'app/theme/createStylesHook';
import {applyOpacity} from 'app/theme/createTheme';
import {DocumentContext} from './markdownContexts';

export const HINT_HEIGHT = 32;

/** Fills the frame of a diagram and opens the diagram full screen. Its hint takes the frame's lowest HINT_HEIGHT points. */
export function EnlargeButton({node, aspectRatio}) {
    const {t} = useTranslation('rules');
    const styles = useStyles();
    const {rulesDocument} = useContext(DocumentContext);
    const [isViewerOpen, setIsViewerOpen] = useState(false);

    return (
        <>
            <Touchable aria-label={t('reader.enlargeDiagram')} onPress={() => setIsViewerOpen(true)} style={styles.target} pressedStyle={styles.pressed}>
                <View style={styles.hint}>
                    <Icon icon={Maximize2} size={14} color="textSecondary" />
                    <Text variant="captionStrong" color="textSecondary" maxScale={1.4}>
                        {t('reader.enlargeHint')}
                    </Text>
                </View>
            </Touchable>
            {isViewerOpen && (
                <ImageViewer
                    name={rulesDocument.title}
                    description={node.text}
                    imagePath={node.imagePath}
                    aspectRatio={aspectRatio}
                    onClose={() => setIsViewerOpen(false)}
                />
            )}
        </>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    target: {position: 'absolute', inset: 0, justifyContent: 'flex-end'},
    pressed: {backgroundColor: applyOpacity(colors.artShade, 0.3)},
    hint: {height: HINT_HEIGHT, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6},
}));
