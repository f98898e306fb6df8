import isEqual from 'lodash/isEqual';
import X from 'lucide-react-native/icons/x';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {Artwork} from 'app/components/art/Artwork';
import {IconButton} from 'app/components/IconButton';
import {ThreatBadge} from 'app/components/ThreatBadge';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {useTheme} from 'app/theme/ThemeProvider';
import {getItemName} from '../describeRoster';
import {ROSTER_ARTWORK_SIZE, RosterItemRow} from '../parts/RosterItemRow';

/** Below this width, at the default text size, the threat moves onto the artwork to leave room for the name. */
const MIN_WIDTH_FOR_THREAT_COLUMN = 350;

/** Every edit of a roster creates all of its items again, so `item` is compared by value. */
function arePropsEqual({item, ...props}, {item: nextItem, ...nextProps}) {
    return shallowEqual(props, nextProps) && isEqual(item, nextItem);
}

/** A RosterItemRow with a remove button. */
export const EditorRow = memo(function EditorRowContent({item, onRemove, ...rowProps}) {
    const {t} = useTranslation('rosters');
    const {textScale, isLargeText} = useTheme();
    const isNarrow = useContentWidth() / textScale < MIN_WIDTH_FOR_THREAT_COLUMN;
    const {name, color, imagePath, threat} = item.entry;
    const removeButton = <IconButton icon={X} color="textSecondary" label={t('editor.remove', {name: getItemName(item, t)})} onPress={() => onRemove(item)} />;

    if (!isNarrow || threat === null) {
        return <RosterItemRow item={item} trailingControl={removeButton} {...rowProps} />;
    }
    const artwork = (
        <View>
            <Artwork name={name} color={color} imagePath={imagePath} height={ROSTER_ARTWORK_SIZE} />
            <View style={isLargeText ? styles.threatBelow : styles.threatInCorner}>
                <ThreatBadge threat={threat} size={26} />
            </View>
        </View>
    );
    return <RosterItemRow item={item} leading={artwork} trailing={null} trailingControl={removeButton} {...rowProps} />;
}, arePropsEqual);

const styles = StyleSheet.create({
    threatInCorner: {position: 'absolute', right: -6, bottom: -8},
    // The badge grows with the text, and would cover the artwork.
    threatBelow: {alignSelf: 'center', marginTop: -10},
});
