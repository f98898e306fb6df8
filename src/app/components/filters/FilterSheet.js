import partition from 'lodash/partition';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from 'app/components/Button';
import {Checkbox} from 'app/components/Checkbox';
import {Sheet} from 'app/components/Sheet';
import {TextButton} from 'app/components/TextButton';
import {FACETS} from 'core/browse/facets';
import {hasFilter, toggleFilter} from 'core/browse/filters';
import {FacetOptions} from './FacetOptions';

/** Edits the filters of `facets`, with the options that occur in `entries`. Each change applies at once, so `resultLabel` is live. */
export function FilterSheet({isOpen, facets, entries, filters, resultLabel, onChange, onClose}) {
    const {t} = useTranslation('catalog');
    const isSingleFacet = facets.length === 1;
    const [toggleFacets, optionFacets] = partition(facets, (facet) => FACETS[facet].isToggle);
    const otherFilters = filters.filter(({facet}) => !facets.includes(facet));

    function renderToggle(facet) {
        const filter = {facet, value: true};
        return (
            <Checkbox
                key={facet}
                label={t(`filters.facets.${facet}`)}
                isChecked={hasFilter(filters, filter)}
                onChange={() => onChange(toggleFilter(filters, filter))}
            />
        );
    }

    return (
        <Sheet
            isOpen={isOpen}
            onClose={onClose}
            title={isSingleFacet ? t(`filters.facets.${facets[0]}`) : t('filters.title')}
            headerAction={<TextButton label={t('filters.reset')} isDisabled={otherFilters.length === filters.length} onPress={() => onChange(otherFilters)} />}
            footer={<Button aria-live="polite" label={t('filters.show', {results: resultLabel})} onPress={onClose} />}>
            <View>
                {optionFacets.map((facet) => (
                    <FacetOptions key={facet} facet={facet} entries={entries} filters={filters} isAlone={isSingleFacet} onChange={onChange} />
                ))}
                {toggleFacets.map(renderToggle)}
            </View>
        </Sheet>
    );
}
