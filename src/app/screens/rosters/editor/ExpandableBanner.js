import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from 'app/components/Banner';
import {Text} from 'app/components/Text';
import {Touchable} from 'app/components/Touchable';
import {useTheme} from 'app/theme/ThemeProvider';
import {GAP, RADIUS, TOUCH_TARGET_SIZE} from 'app/theme/tokens';

/** A Banner that opens into `rows`, each `{key, text, actionLabel, onPress}`. */
export function ExpandableBanner({tone, icon, message, rows}) {
    const tintColor = useTheme().getTintColor(tone);
    const [isExpanded, setIsExpanded] = useState(false);

    const renderRow = ({key, text, actionLabel, onPress}) => (
        <Touchable key={key} onPress={onPress} style={[styles.row, {borderColor: tintColor}]}>
            <Text variant="caption" maxScale={1.6} style={styles.rowText}>
                {text}
            </Text>
            <Text variant="captionStrong" color="link" maxScale={1.6}>
                {actionLabel}
            </Text>
        </Touchable>
    );

    return (
        <View style={[styles.container, {backgroundColor: tintColor}]}>
            <Banner
                tone={tone}
                icon={icon}
                message={message}
                trailingIcon={isExpanded ? ChevronUp : ChevronDown}
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
                style={styles.banner}
            />
            {isExpanded && rows.map(renderRow)}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {borderRadius: RADIUS.control},
    banner: {backgroundColor: 'transparent'},
    row: {minHeight: TOUCH_TARGET_SIZE, marginHorizontal: GAP, paddingVertical: 8, borderTopWidth: 1, flexDirection: 'row', alignItems: 'center', gap: GAP},
    rowText: {flex: 1},
});
