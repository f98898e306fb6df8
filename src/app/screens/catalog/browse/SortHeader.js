import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from 'app/components/Icon';
import {Text} from 'app/components/Text';
import {Touchable} from 'app/components/Touchable';
import {GAP, SCREEN_MARGIN, TOUCH_TARGET_SIZE} from 'app/theme/tokens';

/** The number of listed entries, and the button that names and changes their order. */
export function SortHeader({segment, entryCount, sortOrder, onSortPress}) {
    const {t} = useTranslation('catalog');
    const sortLabel = t(`sort.orders.${sortOrder}`);

    return (
        <View style={styles.header}>
            <Text role="heading" variant="sectionLabel" color="textSecondary" maxScale={1.5} style={styles.count}>
                {t(`counts.${segment}`, {count: entryCount})}
            </Text>
            <Touchable aria-label={t('sort.label', {sortOrder: sortLabel})} onPress={onSortPress} style={styles.sortButton}>
                <Text variant="caption" color="textSecondary" maxScale={1.5}>
                    {sortLabel}
                </Text>
                <Icon icon={ArrowDownUp} size={15} color="textSecondary" />
            </Touchable>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {paddingHorizontal: SCREEN_MARGIN, flexDirection: 'row', alignItems: 'center', gap: GAP},
    count: {flex: 1},
    sortButton: {minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6},
});
