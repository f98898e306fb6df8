import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Chip} from 'app/components/Chip';
import {describeFilter} from 'app/i18n/describeFilter';
import {selectCatalog} from 'app/store/catalogSlice';
import {removeFilters} from 'core/browse/filters';

/** One chip for each filter. A tap removes it. */
export function ActiveFilterChips({filters, onChange}) {
    const {t} = useTranslation('catalog');
    const catalog = useSelector(selectCatalog);

    return filters.map((filter) => {
        const label = describeFilter(filter, catalog, t);
        return (
            <Chip
                key={`${filter.facet}:${filter.value}`}
                label={label}
                aria-label={t('filters.remove', {filter: label})}
                trailingIcon={X}
                isSelected
                onPress={() => onChange(removeFilters(filters, [filter]))}
            />
        );
    });
}
