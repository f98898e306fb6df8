import isEqual from 'lodash/isEqual';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {formatNames} from 'app/i18n/formatNames';
import {useShowToast} from 'app/providers/ToastProvider';
import {selectCatalog} from 'app/store/catalogSlice';
import {selectEntryOwnership} from 'app/store/collectionSelectors';
import {selectIsFirstPullDone} from 'app/store/syncStatusSlice';
import {getRowsByIds} from 'core/catalog/getRowsByIds';
import {MAX_QUANTITY} from 'server/domain/limits';
import {useMarkOwned} from './useMarkOwned';

/**
 * Returns the props of an entry's Checkbox and Stepper. `quantity` includes the copies in owned box sets, which neither control
 * can remove. `sourceText` names those box sets, and is null without any.
 */
export function useOwnedQuantity(entry) {
    const {t} = useTranslation('collection');
    const showToast = useShowToast();
    const markOwned = useMarkOwned();
    const catalog = useSelector(selectCatalog);
    const {quantity, boxedQuantity, boxSetIds} = useSelector((state) => selectEntryOwnership(state, entry), isEqual);
    const isFirstPullDone = useSelector(selectIsFirstPullDone);
    const isUnknown = quantity === 0 && !isFirstPullDone;
    const markedQuantity = quantity - boxedQuantity;
    const {name} = entry;

    function formatBoxSetNames() {
        return formatNames(getRowsByIds(catalog.boxSetsById, boxSetIds), t);
    }

    function describeSource() {
        return t(markedQuantity > 0 ? 'source.boxedAndMarked' : 'source.boxed', {boxSets: formatBoxSetNames(), boxedQuantity, markedQuantity});
    }

    function explainMinimum() {
        showToast({tone: 'info', message: t('toast.boxed', {name, boxSets: formatBoxSetNames(), count: boxSetIds.length})});
    }

    async function addFirstCopy() {
        if (await markOwned(entry, 1)) {
            showToast({message: t(entry.type === 'boxSet' ? 'toast.boxSetAdded' : 'toast.added', {name})});
        }
    }

    async function removeAllCopies() {
        if (boxedQuantity > 0) {
            explainMinimum();
        } else if (await markOwned(entry, 0)) {
            showToast({message: t('toast.removed', {name}), action: {label: t('common:undo'), onPress: () => markOwned(entry, markedQuantity)}});
        }
    }

    return {
        quantity,
        sourceText: boxedQuantity > 0 ? describeSource() : null,
        checkboxProps: {isChecked: quantity > 0, isUnknown, onChange: (isChecked) => (isChecked ? addFirstCopy() : removeAllCopies())},
        stepperProps: {
            label: t('quantityOf', {name}),
            value: quantity,
            valueText: isUnknown ? t('common:unknownValue') : quantity,
            minValue: boxedQuantity,
            maxValue: MAX_QUANTITY,
            onChange: (newQuantity) => markOwned(entry, newQuantity - boxedQuantity),
            onUnderflow: boxedQuantity > 0 ? explainMinimum : undefined,
        },
    };
}
