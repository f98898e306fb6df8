import Bookmark from 'lucide-react-native/icons/bookmark';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Badge} from 'app/components/Badge';
import {Icon} from 'app/components/Icon';
import {Text} from 'app/components/Text';
import {Touchable} from 'app/components/Touchable';
import {selectIsBookmarked} from 'app/store/readingSlice';
import {createStylesHook} from 'app/theme/createStylesHook';
import {useTheme} from 'app/theme/ThemeProvider';
import {GAP, RADIUS, TOUCH_TARGET_SIZE} from 'app/theme/tokens';
import {MAIN_HEADING_DEPTH} from 'core/rules/sections';

const INDENT_WIDTH = 16;

export function ContentsRow({documentId, chapterNumber, section, isCurrent, ...touchableProps}) {
    const {t} = useTranslation('rules');
    const {colors} = useTheme();
    const styles = useStyles();
    const isBookmarked = useSelector((state) => selectIsBookmarked(state, {documentId, headingSlug: section.headingSlug}));
    const name = section.headingText ?? t('reader.start');
    const subheadingDepth = Math.max(0, section.depth - MAIN_HEADING_DEPTH);
    const label = [name, isBookmarked && t('reader.bookmarked'), isCurrent && t('reader.current')].filter(Boolean).join(', ');

    return (
        <Touchable aria-label={label} style={[styles.row, isCurrent && styles.highlighted]} pressedStyle={styles.highlighted} {...touchableProps}>
            <Text variant="sectionLabel" color={isCurrent ? 'link' : 'textSecondary'} maxScale={1.3} style={styles.number}>
                {section.number !== null && `${chapterNumber}.${section.number}`}
            </Text>
            <Text
                variant={subheadingDepth === 0 ? 'rowTitle' : 'body'}
                color={subheadingDepth > 1 ? 'textSecondary' : 'text'}
                style={[styles.name, {marginLeft: Math.max(0, subheadingDepth - 1) * INDENT_WIDTH}]}>
                {name}
            </Text>
            {isBookmarked && <Icon icon={Bookmark} size={16} color="link" fill={colors.accent} />}
            {isCurrent && <Badge label={t('reader.current')} tone="link" />}
        </Touchable>
    );
}

const useStyles = createStylesHook(({colors, textScale}) => ({
    row: {
        minHeight: TOUCH_TARGET_SIZE,
        paddingHorizontal: GAP,
        paddingVertical: 6,
        borderRadius: RADIUS.control,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
    },
    highlighted: {backgroundColor: colors.surfaceRaised},
    number: {minWidth: 32 * Math.min(textScale, 1.3)},
    name: {flex: 1},
}));
