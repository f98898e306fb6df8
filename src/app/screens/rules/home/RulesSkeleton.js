import times from 'lodash/times';
import {StyleSheet} from 'react-native';
import {Skeleton} from 'app/components/Skeleton';
import {SkeletonBlock} from 'app/components/SkeletonBlock';
import {SkeletonList} from 'app/components/SkeletonList';
import {GAP, RADIUS} from 'app/theme/tokens';
import {useTileLayout} from '../cheatsheets/useTileLayout';

const TILE_TITLE_HEIGHT = 42;

export function RulesSkeleton() {
    const {columnCount, artHeight} = useTileLayout();

    return (
        <>
            <Skeleton style={styles.tiles}>
                {times(columnCount, (index) => (
                    <SkeletonBlock key={index} height={artHeight + TILE_TITLE_HEIGHT} borderRadius={RADIUS.panel} style={styles.tile} />
                ))}
            </Skeleton>
            <SkeletonList />
        </>
    );
}

const styles = StyleSheet.create({
    tiles: {flexDirection: 'row', gap: GAP},
    tile: {flex: 1},
});
