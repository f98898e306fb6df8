import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsFirstPullDone} from 'app/store/syncStatusSlice';

/** Returns the label of an active "Owned only" filter, which passes only this device's marks until the first pull is done. */
export function useOwnedFilterLabel() {
    const {t} = useTranslation();
    const isFirstPullDone = useSelector(selectIsFirstPullDone);

    return t(isFirstPullDone ? 'catalog:filters.facets.owned' : 'collection:download.partialFilter');
}
