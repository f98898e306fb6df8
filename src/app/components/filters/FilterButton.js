import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useTranslation} from 'react-i18next';
import {Chip} from 'app/components/Chip';

/** The chip that opens the filter sheet, with the number of active filters. */
export function FilterButton({filterCount, onPress}) {
    const {t} = useTranslation('catalog');
    const label = filterCount > 0 ? String(filterCount) : undefined;

    return <Chip icon={SlidersHorizontal} label={label} aria-label={t('filters.label', {count: filterCount})} onPress={onPress} />;
}
