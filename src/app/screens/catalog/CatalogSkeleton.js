import {StyleSheet, View} from 'react-native';
import {Skeleton} from 'app/components/Skeleton';
import {SkeletonBlock} from 'app/components/SkeletonBlock';
import {SkeletonList} from 'app/components/SkeletonList';
import {GAP, RADIUS} from 'app/theme/tokens';

const CHIP_WIDTHS = ['12%', '28%', '22%', '26%'];

/** The search field, the filters and the list during the first download. */
export function CatalogSkeleton() {
    return (
        <>
            <View aria-hidden>
                <Skeleton style={styles.controls}>
                    <SkeletonBlock height={48} borderRadius={RADIUS.control} />
                    <View style={styles.chips}>
                        {CHIP_WIDTHS.map((width) => (
                            <SkeletonBlock key={width} width={width} height={34} borderRadius={RADIUS.pill} />
                        ))}
                    </View>
                </Skeleton>
            </View>
            <SkeletonList />
        </>
    );
}

const styles = StyleSheet.create({
    controls: {gap: GAP},
    chips: {flexDirection: 'row', gap: 8},
});
