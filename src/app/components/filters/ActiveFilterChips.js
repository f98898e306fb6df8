import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Chip} from 'app/components/Chip';
import {describeFilter} from 'app/i18n/describeFilter';
import {selectCatalog} from 'app/store/catalogSlice';
import {OWNED_FILTER, removeFilters} from 'core/browse/filters';
import {useOwnedFilterLabel} from './useOwnedFilterLabel';

/** One chip for each filter. A tap removes it. */
export function ActiveFilterChips({filters, onChange}) {
    const {t} = useTranslation('catalog');
    const catalog = useSelector(selectCatalog);
    const ownedFilterLabel = useOwnedFilterLabel();

    return filters.map((filter) => {
        const label = filter.facet === OWNED_FILTER.facet ? ownedFilterLabel : describeFilter(filter, catalog, t);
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
