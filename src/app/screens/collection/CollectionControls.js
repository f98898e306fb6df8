import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Chip} from 'app/components/Chip';
import {ChipGroup} from 'app/components/ChipGroup';
import {SearchField} from 'app/components/SearchField';
import {SegmentedControl} from 'app/components/SegmentedControl';
import {TextButton} from 'app/components/TextButton';
import {useBackHandler} from 'app/hooks/useBackHandler';
import {selectIsFirstPullDone} from 'app/store/syncStatusSlice';
import {GAP} from 'app/theme/tokens';
import {OWNERSHIP_FILTERS} from 'core/collection/itemEntries';
import {ITEM_TYPES} from 'core/collection/items';

/** `onChange` receives the changed fields of `options`. `isFocused` is true while the tab is on screen. */
export function CollectionControls({options, countsByFilter, isFocused, onChange}) {
    const {t} = useTranslation('collection');
    const isFirstPullDone = useSelector(selectIsFirstPullDone);

    function cancelSearch() {
        Keyboard.dismiss();
        onChange({isSearching: false, queryText: ''});
    }

    useBackHandler(options.isSearching && isFocused, cancelSearch);

    return (
        <View>
            <SegmentedControl
                label={t('itemTypeLabel')}
                options={ITEM_TYPES.map((itemType) => ({value: itemType, label: t(`itemTypes.${itemType}`)}))}
                value={options.itemType}
                onChange={(itemType) => onChange({itemType})}
            />
            <View style={styles.searchRow}>
                <SearchField
                    placeholder={t(`search.${options.itemType}`)}
                    value={options.queryText}
                    onChangeText={(queryText) => onChange({queryText})}
                    onFocus={() => onChange({isSearching: true})}
                    style={styles.searchField}
                />
                {options.isSearching && <TextButton label={t('common:cancel')} onPress={cancelSearch} />}
            </View>
            <ChipGroup role="radiogroup" aria-label={t('filterLabel')} style={styles.filters}>
                {OWNERSHIP_FILTERS.map((ownershipFilter) => (
                    <Chip
                        key={ownershipFilter}
                        role="radio"
                        aria-checked={ownershipFilter === options.ownershipFilter}
                        isSelected={ownershipFilter === options.ownershipFilter}
                        label={t(`filters.${ownershipFilter}`, {count: countsByFilter[ownershipFilter], context: isFirstPullDone ? undefined : 'unknown'})}
                        onPress={() => onChange({ownershipFilter})}
                    />
                ))}
            </ChipGroup>
        </View>
    );
}

const styles = StyleSheet.create({
    searchRow: {marginTop: GAP, flexDirection: 'row', alignItems: 'center', gap: GAP},
    searchField: {flex: 1},
    filters: {marginVertical: 6},
});
