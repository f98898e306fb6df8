import {StyleSheet} from 'react-native';
import {Skeleton} from 'app/components/Skeleton';
import {SkeletonBlock} from 'app/components/SkeletonBlock';
import {SkeletonList} from 'app/components/SkeletonList';
import {GAP, RADIUS} from 'app/theme/tokens';

const TILE_HEIGHT = 124;

export function RulesSkeleton() {
    return (
        <>
            <Skeleton style={styles.tiles}>
                <SkeletonBlock height={TILE_HEIGHT} borderRadius={RADIUS.panel} style={styles.tile} />
                <SkeletonBlock height={TILE_HEIGHT} borderRadius={RADIUS.panel} style={styles.tile} />
            </Skeleton>
            <SkeletonList />
        </>
    );
}

const styles = StyleSheet.create({
    tiles: {flexDirection: 'row', gap: GAP},
    tile: {flex: 1},
});
