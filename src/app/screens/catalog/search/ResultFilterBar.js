import sumBy from 'lodash/sumBy';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Chip} from 'app/components/Chip';
import {ChipRow} from 'app/components/ChipRow';
import {ActiveFilterChips} from 'app/components/filters/ActiveFilterChips';
import {FilterButton} from 'app/components/filters/FilterButton';
import {FilterSheet} from 'app/components/filters/FilterSheet';
import {selectCatalog} from 'app/store/catalogSlice';
import {listFacets} from 'core/browse/facets';

/** A chip for each kind of result with its count, the active filters, and a filter sheet with every facet. A null `kind` is all of them. */
export function ResultFilterBar({kind, kindCounts, filters, resultCount, onChangeKind, onChangeFilters}) {
    const {t} = useTranslation('catalog');
    const {entries} = useSelector(selectCatalog);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const hasResults = kindCounts.length > 0;
    const filterChips = <ActiveFilterChips filters={filters} onChange={onChangeFilters} />;
    const kindChips = [{kind: null, count: sumBy(kindCounts, 'count')}, ...kindCounts].map((option) => (
        <Chip
            key={String(option.kind)}
            role="radio"
            aria-checked={option.kind === kind}
            label={t('search.kindCount', {kind: t(`kinds.${option.kind ?? 'all'}`), count: option.count})}
            isSelected={option.kind === kind}
            onPress={() => onChangeKind(option.kind)}
        />
    ));

    return (
        <View style={styles.bar}>
            <ChipRow>
                <FilterButton filterCount={filters.length} onPress={() => setIsSheetOpen(true)} />
                {hasResults ? kindChips : filterChips}
            </ChipRow>
            {hasResults && filters.length > 0 && <ChipRow>{filterChips}</ChipRow>}
            <FilterSheet
                isOpen={isSheetOpen}
                facets={listFacets(null)}
                entries={entries}
                filters={filters}
                resultLabel={t('counts.result', {count: resultCount})}
                onChange={onChangeFilters}
                onClose={() => setIsSheetOpen(false)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {paddingBottom: 4},
});
