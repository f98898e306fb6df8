import {useSelector} from 'react-redux';
import {OwnedControl} from 'app/components/collection/OwnedControl';
import {ScreenFooter} from 'app/components/ScreenFooter';
import {selectCatalog} from 'app/store/catalogSlice';
import {getCardEntry} from 'core/catalog/cardEntries';

/** The actions on a card that is in the catalog. */
export function CardFooter({card}) {
    const catalog = useSelector(selectCatalog);

    return (
        <ScreenFooter>
            <OwnedControl entry={getCardEntry(catalog, card)} />
        </ScreenFooter>
    );
}
