import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {HeroArt} from 'app/components/art/HeroArt';
import {Badge} from 'app/components/Badge';
import {Text} from 'app/components/Text';
import {ThreatBadge} from 'app/components/ThreatBadge';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {useTheme} from 'app/theme/ThemeProvider';
import {SCREEN_MARGIN} from 'app/theme/tokens';

const MIN_HEIGHT = 116;
const LARGE_TEXT_MIN_HEIGHT = 136;
const IMAGE_SIZE = 160;
const INITIALS_WIDTH = 112;
const INITIALS_HEIGHT = 82;
const LONG_NAME_LENGTH = 20;

/** The art and the name at the top of the preview. Its children stand in the top right corner. */
export function PreviewHeader({entry, children}) {
    const {t} = useTranslation();
    const {isLargeText, getTextStyle} = useTheme();
    const width = useContentWidth() - 2 * SCREEN_MARGIN;
    const minHeight = isLargeText ? LARGE_TEXT_MIN_HEIGHT : MIN_HEIGHT;
    const [height, setHeight] = useState(minHeight);
    const fontSize = getTextStyle('screenTitle').fontSize * (entry.name.length > LONG_NAME_LENGTH ? 0.68 : 0.92);

    return (
        <View onLayout={({nativeEvent}) => setHeight(Math.max(Math.ceil(nativeEvent.layout.height), minHeight))} style={[styles.header, {minHeight}]}>
            <HeroArt
                name={entry.name}
                color={entry.color}
                imagePath={null}
                width={width}
                height={height}
                centerX={width - INITIALS_WIDTH / 2 - 6}
                centerY={height - INITIALS_HEIGHT / 2}
                imageSize={IMAGE_SIZE}
            />
            <View style={styles.badges}>
                <ThreatBadge threat={entry.threat} variant="accent" />
                <Badge label={t('entry.custom')} tone="onArt" />
                <View style={styles.corner}>{children}</View>
            </View>
            <Text variant="screenTitle" color="onArt" style={[styles.name, {fontSize, lineHeight: fontSize * 1.1}]}>
                {entry.name}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {paddingHorizontal: 14, paddingTop: 5, paddingBottom: 11, justifyContent: 'space-between'},
    badges: {minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 8},
    corner: {marginLeft: 'auto'},
    name: {marginRight: INITIALS_WIDTH - 14},
});
