import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Chip} from 'app/components/Chip';
import {ChipGroup} from 'app/components/ChipGroup';
import {SectionHeader} from 'app/components/SectionHeader';
import {describeFilter} from 'app/i18n/describeFilter';
import {selectCatalog} from 'app/store/catalogSlice';
import {hasFilter, toggleFilter} from 'core/browse/filters';
import {listFacetOptions} from 'core/browse/listFacetOptions';
import {getAffiliationColor} from 'server/domain/artColors';

const COLLAPSED_OPTION_COUNTS = {affiliation: 9, keyword: 3};

/** The chips of one facet. Unless it `isAlone` in its sheet, it has a title and keeps a long list behind "More…". */
export function FacetOptions({facet, entries, filters, isAlone, onChange}) {
    const {t} = useTranslation('catalog');
    const catalog = useSelector(selectCatalog);
    const [isExpanded, setIsExpanded] = useState(isAlone);
    // A chip must not vanish under the finger that deselects it.
    const [initialFilters] = useState(filters);
    const options = useMemo(() => listFacetOptions(facet, entries, catalog.affiliationsById), [facet, entries, catalog]);

    if (options.length === 0) {
        return null;
    }

    const title = t(`filters.facets.${facet}`);
    const collapsedCount = COLLAPSED_OPTION_COUNTS[facet] ?? Infinity;
    const visibleOptions = options.filter((option, index) => isExpanded || index < collapsedCount || hasFilter(initialFilters, option));

    function renderOption(option) {
        const label = describeFilter(option, catalog, t);
        const isSelected = hasFilter(filters, option);
        return (
            <Chip
                key={String(option.value)}
                role="checkbox"
                aria-label={label}
                aria-checked={isSelected}
                label={Number.isInteger(option.value) ? String(option.value) : label}
                dotColor={facet === 'affiliation' ? getAffiliationColor(catalog.affiliationsById.get(option.value)) : undefined}
                isSelected={isSelected}
                onPress={() => onChange(toggleFilter(filters, option))}
            />
        );
    }

    return (
        <View style={styles.facet}>
            {!isAlone && <SectionHeader title={title} style={styles.header} />}
            <ChipGroup>
                {visibleOptions.map(renderOption)}
                {visibleOptions.length < options.length && (
                    <Chip label={t('filters.more')} aria-label={t('filters.moreLabel', {facet: title})} onPress={() => setIsExpanded(true)} />
                )}
            </ChipGroup>
        </View>
    );
}

const styles = StyleSheet.create({
    facet: {paddingBottom: 6},
    header: {paddingBottom: 3},
});
