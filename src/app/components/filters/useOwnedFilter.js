import {useState} from 'react';
import {useSelector} from 'react-redux';
import {selectOwnedPredicate} from 'app/store/collectionSelectors';

const acceptEveryEntry = () => true;

/** The state of a list whose only filter is "Owned only". */
export function useOwnedFilter() {
    const [isOwnedOnly, setIsOwnedOnly] = useState(false);
    const isEntryListed = useSelector((state) => (isOwnedOnly ? selectOwnedPredicate(state) : acceptEveryEntry));

    return {isOwnedOnly, isEntryListed, toggleOwnedOnly: () => setIsOwnedOnly(!isOwnedOnly)};
}
