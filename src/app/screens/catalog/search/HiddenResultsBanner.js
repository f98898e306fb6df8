import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner} from 'app/components/Banner';
import {describeFilters} from 'app/i18n/describeFilter';
import {selectCatalog} from 'app/store/catalogSlice';
import {GAP} from 'app/theme/tokens';

/** Ends a filtered result list with the number of matches that its filters hide. */
export function HiddenResultsBanner({suggestion: {removedFilters, hiddenCount}, onRemoveFilters}) {
    const {t} = useTranslation('catalog');
    const catalog = useSelector(selectCatalog);

    return (
        <Banner
            tone="textSecondary"
            icon={SlidersHorizontal}
            message={t('filters.moreWithout', {count: hiddenCount, filters: describeFilters(removedFilters, catalog, t)})}
            actionLabel={t('filters.showHidden')}
            onPress={() => onRemoveFilters(removedFilters)}
            style={styles.banner}
        />
    );
}

const styles = StyleSheet.create({
    banner: {marginTop: GAP},
});
