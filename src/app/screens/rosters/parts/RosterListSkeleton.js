import {StyleSheet} from 'react-native';
import {Panel} from 'app/components/Panel';
import {Skeleton} from 'app/components/Skeleton';
import {SkeletonBlock} from 'app/components/SkeletonBlock';
import {GAP} from 'app/theme/tokens';

const TITLE_WIDTHS = ['45%', '60%', '38%'];

/** The loading state of a list of RosterCards. */
export function RosterListSkeleton() {
    return (
        <Skeleton style={styles.list}>
            {TITLE_WIDTHS.map((titleWidth) => (
                <Panel key={titleWidth} isPadded style={styles.card}>
                    <SkeletonBlock width={titleWidth} height={22} />
                    <SkeletonBlock width="55%" height={12} />
                    <SkeletonBlock width="100%" height={42} />
                    <SkeletonBlock width="50%" height={12} />
                </Panel>
            ))}
        </Skeleton>
    );
}

const styles = StyleSheet.create({
    list: {gap: GAP},
    card: {gap: GAP},
});
