import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {Text} from 'app/components/Text';
import {createStylesHook} from 'app/theme/createStylesHook';
import {FONTS, RADIUS} from 'app/theme/tokens';

/** A fixed height keeps the format control in place when the format changes. */
const HEIGHT_PER_WINDOW_HEIGHT = 0.4;

export function ExportPreview({text}) {
    const {t} = useTranslation('rosters');
    const styles = useStyles();
    const height = Math.round(useWindowDimensions().height * HEIGHT_PER_WINDOW_HEIGHT);

    return (
        <View role="group" aria-label={t('export.preview')} style={[styles.preview, {height}]}>
            {/* Gesture Handler's scroll view takes the drag before the sheet does. */}
            <ScrollView nestedScrollEnabled contentContainerStyle={styles.content}>
                <Text selectable style={styles.text}>
                    {text}
                </Text>
            </ScrollView>
        </View>
    );
}

const useStyles = createStylesHook(({colors, getTextStyle}) => {
    const fontSize = getTextStyle('caption', 1.5).fontSize - 1;

    return {
        preview: {borderRadius: RADIUS.control, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.background, overflow: 'hidden'},
        content: {padding: 14},
        text: {fontFamily: FONTS.monospace, fontSize, lineHeight: Math.round(fontSize * 1.6)},
    };
});
