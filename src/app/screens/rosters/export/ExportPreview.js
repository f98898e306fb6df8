import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {Banner} from 'app/components/Banner';
import {Text} from 'app/components/Text';
import {createStylesHook} from 'app/theme/createStylesHook';
import {FONTS, GAP, RADIUS} from 'app/theme/tokens';

/** The notice and the text share one height, which keeps the format control in place when the format changes. */
const HEIGHT_PER_WINDOW_HEIGHT = 0.4;

export function ExportPreview({text, notice}) {
    const {t} = useTranslation('rosters');
    const styles = useStyles();
    const minHeight = Math.round(useWindowDimensions().height * HEIGHT_PER_WINDOW_HEIGHT);

    return (
        <View style={[styles.container, {minHeight}]}>
            {notice && <Banner icon={Info} message={notice} />}
            <View role="group" aria-label={t('export.preview')} style={styles.preview}>
                {/* Gesture Handler's scroll view takes the drag before the sheet does. */}
                <ScrollView nestedScrollEnabled contentContainerStyle={styles.content}>
                    <Text selectable style={styles.text}>
                        {text}
                    </Text>
                </ScrollView>
            </View>
        </View>
    );
}

const useStyles = createStylesHook(({colors, getTextStyle}) => {
    const fontSize = getTextStyle('caption', 1.5).fontSize - 1;

    return {
        container: {gap: GAP},
        preview: {
            height: 140,
            flexGrow: 1,
            borderRadius: RADIUS.control,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.background,
            overflow: 'hidden',
        },
        content: {padding: 14},
        text: {fontFamily: FONTS.monospace, fontSize, lineHeight: Math.round(fontSize * 1.6)},
    };
});
