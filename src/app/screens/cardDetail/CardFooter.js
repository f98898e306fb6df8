import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {OwnedControl} from 'app/components/collection/OwnedControl';
import {ScreenFooter} from 'app/components/ScreenFooter';
import {selectCatalog} from 'app/store/catalogSlice';
import {getCardEntry} from 'core/catalog/cardEntries';
import {AddToRosterButton} from '../rosters/cardDetail/AddToRosterButton';

/** The actions on a current card. Any form of a character adds that character to a roster. */
export function CardFooter({card, onOpenRoster}) {
    const catalog = useSelector(selectCatalog);
    const catalogEntry = catalog.entriesByCardId.get(card.id);

    return (
        <ScreenFooter>
            <OwnedControl entry={getCardEntry(catalog, card)}>
                {catalogEntry && <AddToRosterButton entry={catalogEntry} onOpenRoster={onOpenRoster} style={styles.addButton} />}
            </OwnedControl>
        </ScreenFooter>
    );
}

const styles = StyleSheet.create({
    // With the default padding the button wraps to a second row on a 375-point screen.
    addButton: {paddingHorizontal: 6},
});
