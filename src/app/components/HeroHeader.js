import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {useTheme} from 'app/theme/ThemeProvider';
import {SCREEN_MARGIN} from 'app/theme/tokens';
import {HeroArt} from './art/HeroArt';
import {STACK_HEADER_HEIGHT} from './StackHeader';
import {Text} from './Text';

const MIN_HEIGHT = 216;
const MAX_IMAGE_SIZE = 250;
/** Keeps the image above wrapped rows of chips in a tall header. */
const MAX_ART_OFFSET = 124;
const LONG_TITLE_LENGTH = 28;

/** The average width of a capital in the display font, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.5;

/**
 * The full-bleed header of a detail screen. It starts under the status bar and leaves room for a bar of buttons over its top.
 * `badge` stands above the title, and its children, usually chips, below the subtitle.
 */
export function HeroHeader({title, subtitle, badge, color, imagePath, artName = title, onArtPress, children}) {
    const {isLargeText, getTextStyle} = useTheme();
    const insets = useSafeAreaInsets();
    const width = useContentWidth();
    const [height, setHeight] = useState(insets.top + MIN_HEIGHT);

    const imageSize = Math.min(width * 0.59, MAX_IMAGE_SIZE);
    // At large text the title needs the whole width, so the image stands above it, between the bar's buttons.
    const centerX = isLargeText ? width / 2 : width - imageSize * 0.4;
    const centerY = isLargeText ? insets.top + 100 : Math.min((insets.top + 24 + height) / 2, insets.top + MAX_ART_OFFSET);
    const textWidth = isLargeText ? width - 2 * SCREEN_MARGIN : centerX - imageSize * 0.3 - SCREEN_MARGIN;
    const fontSize = fitFontSize(title, textWidth, getTextStyle('screenTitle').fontSize);
    const paddingTop = insets.top + (isLargeText ? 180 : STACK_HEADER_HEIGHT + 4);

    return (
        <View
            onLayout={({nativeEvent}) => setHeight(Math.ceil(nativeEvent.layout.height))}
            style={[styles.header, {minHeight: insets.top + MIN_HEIGHT, paddingTop}]}>
            <HeroArt
                name={artName}
                color={color}
                imagePath={imagePath}
                width={width}
                height={height}
                centerX={centerX}
                centerY={centerY}
                imageSize={imageSize}
            />
            {onArtPress && <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onArtPress} style={StyleSheet.absoluteFill} />}
            {badge}
            <Text role="heading" variant="screenTitle" color="onArt" style={[styles.title, {width: textWidth, fontSize, lineHeight: fontSize * 1.08}]}>
                {title}
            </Text>
            {Boolean(subtitle) && (
                <Text color="onArt" style={{width: textWidth}}>
                    {subtitle}
                </Text>
            )}
            {children}
        </View>
    );
}

/** Shrinks a long title, and any title whose longest word would otherwise break. */
function fitFontSize(title, textWidth, maxFontSize) {
    const longestWordLength = Math.max(...title.split(/[\s-]/).map((word) => word.length));
    const preferredFontSize = title.length > LONG_TITLE_LENGTH ? maxFontSize * 0.78 : maxFontSize;
    return Math.max(Math.min(preferredFontSize, textWidth / (longestWordLength * LETTER_WIDTH_RATIO)), maxFontSize * 0.6);
}

const styles = StyleSheet.create({
    header: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10, alignItems: 'flex-start', justifyContent: 'flex-end'},
    title: {paddingTop: 4},
});
