import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from 'app/components/Chip';
import {ChipRow} from 'app/components/ChipRow';
import {listFacets} from 'core/browse/facets';
import {hasFilter, OWNED_FILTER} from 'core/browse/filters';
import {ActiveFilterChips} from './ActiveFilterChips';
import {FilterButton} from './FilterButton';
import {FilterSheet} from './FilterSheet';

const SHORTCUT_FACETS = ['affiliation', 'cardType', 'threat', 'threatLimit'];

/**
 * The filter controls of a list of one entry type: the active filters, a shortcut for each main facet, and the sheet.
 * `entries` is the unfiltered list and `resultCount` the length of the filtered one.
 */
export function FilterBar({entryType, facets = listFacets(entryType), entries, filters, resultCount, onChange}) {
    const {t} = useTranslation('catalog');
    const rowRef = useRef(null);
    const [sheetFacets, setSheetFacets] = useState(null);
    const shortcutFacets = facets.filter((facet) => SHORTCUT_FACETS.includes(facet) && !filters.some((filter) => filter.facet === facet));

    // Active filters come first, and one that is scrolled out of view would hide entries for no visible reason.
    useEffect(() => {
        rowRef.current.scrollTo({x: 0});
    }, [filters.length, entryType]);

    return (
        <>
            <ChipRow ref={rowRef}>
                <FilterButton filterCount={filters.length} onPress={() => setSheetFacets(facets)} />
                <ActiveFilterChips filters={filters} onChange={onChange} />
                {shortcutFacets.map((facet) => (
                    <Chip key={facet} label={t(`filters.shortcuts.${facet}`)} trailingIcon={ChevronDown} onPress={() => setSheetFacets([facet])} />
                ))}
                {!hasFilter(filters, OWNED_FILTER) && <Chip label={t('filters.facets.owned')} onPress={() => onChange([...filters, OWNED_FILTER])} />}
            </ChipRow>
            <FilterSheet
                isOpen={sheetFacets !== null}
                facets={sheetFacets ?? facets}
                entries={entries}
                filters={filters}
                resultLabel={t(`counts.${entryType}`, {count: resultCount})}
                onChange={onChange}
                onClose={() => setSheetFacets(null)}
            />
        </>
    );
}
