import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';
import {Checkbox} from 'app/components/Checkbox';
import {useOwnedQuantity} from 'app/components/collection/useOwnedQuantity';
import {EntryResultRow} from 'app/components/search/EntryResultRow';
import {joinDetails} from 'app/i18n/describeEntry';
import {selectBoxSetProgress} from 'app/store/collectionSelectors';
import {selectIsFirstPullDone} from 'app/store/syncStatusSlice';

export const BoxSetRow = memo(function BoxSetRowContent({entry, queryText, onOpenEntry}) {
    const {t} = useTranslation('collection');
    const {quantity, checkboxProps} = useOwnedQuantity(entry);
    const {ownedCount, totalCount} = useSelector((state) => selectBoxSetProgress(state, entry.row), shallowEqual);
    const isFirstPullDone = useSelector(selectIsFirstPullDone);

    function describeOwnership() {
        if (quantity > 1) {
            return t('boxSet.copyCount', {count: quantity});
        }
        return isFirstPullDone && quantity === 0 && ownedCount > 0 ? t('boxSet.partlyOwned', {ownedCount, count: totalCount}) : null;
    }
    const ownershipText = describeOwnership();

    return (
        <EntryResultRow
            entry={entry}
            queryText={queryText}
            {...(ownershipText && {subtitle: joinDetails([entry.row.sku, ownershipText])})}
            trailing={null}
            trailingControl={<Checkbox label={t('boxSet.checkboxLabel', {name: entry.name})} labelPosition="hidden" {...checkboxProps} />}
            onPress={() => onOpenEntry(entry)}
        />
    );
});
