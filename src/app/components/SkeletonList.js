import {StyleSheet, View} from 'react-native';
import {GAP, RADIUS, THUMBNAIL_SIZE} from 'app/theme/tokens';
import {Panel} from './Panel';
import {Skeleton} from './Skeleton';
import {SkeletonBlock} from './SkeletonBlock';

const TITLE_WIDTHS = ['55%', '70%', '45%', '62%', '75%', '50%', '66%', '58%'];

/** The loading state of a list of entry rows. */
export function SkeletonList() {
    return (
        <Skeleton>
            <Panel>
                {TITLE_WIDTHS.map((titleWidth) => (
                    <View key={titleWidth} style={styles.row}>
                        <SkeletonBlock width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} borderRadius={RADIUS.thumbnail} />
                        <View style={styles.texts}>
                            <SkeletonBlock width={titleWidth} height={16} />
                            <SkeletonBlock width="35%" height={12} />
                        </View>
                    </View>
                ))}
            </Panel>
        </Skeleton>
    );
}

const styles = StyleSheet.create({
    row: {paddingHorizontal: GAP, paddingVertical: 9, flexDirection: 'row', alignItems: 'center', gap: GAP},
    texts: {flex: 1, gap: 8},
});
