import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Checkbox} from 'app/components/Checkbox';
import {OptionSheet} from 'app/components/OptionSheet';
import {selectIsGrouped, setIsGrouped, setSortOrder} from 'app/store/browseSlice';
import {canGroupByAffiliation} from 'core/browse/groupEntries';
import {listSortOrders} from 'core/browse/sortEntries';

export function SortSheet({isOpen, segment, sortOrder, onClose}) {
    const {t} = useTranslation('catalog');
    const dispatch = useDispatch();
    const isGrouped = useSelector(selectIsGrouped);
    const options = listSortOrders(segment).map((value) => ({value, label: t(`sort.orders.${value}`)}));

    function handleGroupingChange(isChecked) {
        onClose();
        dispatch(setIsGrouped(isChecked));
    }

    return (
        <OptionSheet
            isOpen={isOpen}
            title={t('sort.title')}
            options={options}
            value={sortOrder}
            onChange={(value) => dispatch(setSortOrder(value))}
            onClose={onClose}>
            {canGroupByAffiliation(segment) && <Checkbox label={t('sort.groupByAffiliation')} isChecked={isGrouped} onChange={handleGroupingChange} />}
        </OptionSheet>
    );
}
