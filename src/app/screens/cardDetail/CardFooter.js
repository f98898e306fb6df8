import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {OwnedControl} from 'app/components/collection/OwnedControl';
import {ScreenFooter} from 'app/components/ScreenFooter';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {selectCatalog} from 'app/store/catalogSlice';
import {getCardEntry} from 'core/catalog/cardEntries';
import {AddToRosterButton} from '../rosters/cardDetail/AddToRosterButton';

/** On a narrower screen the button fits beside the owned control only without its icon. */
const MIN_WIDTH_WITH_ICON = 375;

/** The actions on a current card. Any form of a character adds that character to a roster. */
export function CardFooter({card, onOpenRoster}) {
    const catalog = useSelector(selectCatalog);
    const catalogEntry = catalog.entriesByCardId.get(card.id);
    const iconProps = useContentWidth() < MIN_WIDTH_WITH_ICON ? {icon: null} : {};

    return (
        <ScreenFooter>
            <OwnedControl entry={getCardEntry(catalog, card)}>
                {catalogEntry && <AddToRosterButton entry={catalogEntry} onOpenRoster={onOpenRoster} style={styles.addButton} {...iconProps} />}
            </OwnedControl>
        </ScreenFooter>
    );
}

const styles = StyleSheet.create({
    // With the default padding the button wraps to a second row on a 375-point screen.
    addButton: {paddingHorizontal: 6},
});
