import {StyleSheet} from 'react-native';
import {Skeleton} from 'app/components/Skeleton';
import {SkeletonBlock} from 'app/components/SkeletonBlock';
import {SkeletonList} from 'app/components/SkeletonList';
import {GAP, RADIUS, TOUCH_TARGET_SIZE} from 'app/theme/tokens';

export function RosterViewSkeleton() {
    return (
        <>
            <Skeleton style={styles.header}>
                <SkeletonBlock width="55%" height={32} />
                <SkeletonBlock width="30%" height={14} />
                <SkeletonBlock width={96} height={28} borderRadius={RADIUS.pill} />
                <SkeletonBlock width="100%" height={TOUCH_TARGET_SIZE} borderRadius={RADIUS.control} style={styles.viewSwitch} />
            </Skeleton>
            <SkeletonList />
        </>
    );
}

const styles = StyleSheet.create({
    header: {paddingTop: 48, gap: GAP},
    viewSwitch: {marginTop: 14},
});
