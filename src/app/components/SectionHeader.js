import {StyleSheet, View} from 'react-native';
import {GAP} from 'app/theme/tokens';
import {Text} from './Text';
import {TextButton} from './TextButton';

/** A small uppercase label. At its right stands `detail`, a string, or `action`, the props of a TextButton. */
export function SectionHeader({title, detail, action, style}) {
    return (
        <View style={[styles.header, style]}>
            <Text role="heading" variant="sectionLabel" color="textSecondary" style={styles.title}>
                {title}
            </Text>
            {Boolean(detail) && (
                <Text variant="caption" color="textSecondary" maxScale={1.5} style={styles.detail}>
                    {detail}
                </Text>
            )}
            {action && <TextButton variant="captionStrong" style={styles.action} {...action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {paddingTop: 4, paddingBottom: 8, flexDirection: 'row', alignItems: 'center', gap: GAP},
    title: {flex: 1},
    detail: {maxWidth: '60%', textAlign: 'right'},
    // The 44-point target overlaps the gaps around the header instead of making it taller.
    action: {marginVertical: -13, alignItems: 'flex-end'},
});
