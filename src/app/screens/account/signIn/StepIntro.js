import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Text} from 'app/components/Text';
import {useTheme} from 'app/theme/ThemeProvider';

export const STEP_ART_SIZE = 72;

/** In a shorter window or with large text, the art would push the field under the keyboard. */
const MIN_WINDOW_HEIGHT_FOR_ART = 700;

export function StepIntro({art, title, children}) {
    const {isLargeText} = useTheme();
    const {height} = useWindowDimensions();

    return (
        <View style={styles.intro}>
            {height >= MIN_WINDOW_HEIGHT_FOR_ART && !isLargeText && <View style={styles.art}>{art}</View>}
            <Text role="heading" variant="screenTitle">
                {title}
            </Text>
            <Text color="textSecondary" maxScale={1.4}>
                {children}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    intro: {marginBottom: 4, gap: 8},
    art: {marginTop: 12, marginBottom: 10},
});
