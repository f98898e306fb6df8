import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {OwnedControl} from 'app/components/collection/OwnedControl';
import {ScreenFooter} from 'app/components/ScreenFooter';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {useIsNarrow} from 'app/hooks/useIsNarrow';
import {selectCatalog} from 'app/store/catalogSlice';
import {useTheme} from 'app/theme/ThemeProvider';
import {getCardEntry} from 'core/catalog/cardEntries';
import {AddToRosterButton} from '../rosters/cardDetail/AddToRosterButton';

/** On a narrower screen the button fits beside the owned control only without its icon. */
const MIN_WIDTH_WITH_ICON = 375;

/** Returns the props that keep "Add to roster" beside the owned control. With enlarged text it takes a row of its own. */
function useAddButtonProps() {
    const {t} = useTranslation('rosters');
    const {textScale} = useTheme();
    const width = useContentWidth();
    const isNarrow = useIsNarrow();

    if (isNarrow && textScale <= 1) {
        return {icon: null, label: t('cardDetail.addOnTwoLines'), 'aria-label': t('cardDetail.add'), style: styles.twoLineButton};
    }
    return width < MIN_WIDTH_WITH_ICON ? {icon: null, style: styles.addButton} : {style: styles.addButton};
}

/** The actions on a current card. Any form of a character adds that character to a roster. */
export function CardFooter({card, onOpenRoster}) {
    const catalog = useSelector(selectCatalog);
    const catalogEntry = catalog.entriesByCardId.get(card.id);
    const addButtonProps = useAddButtonProps();

    return (
        <ScreenFooter>
            <OwnedControl entry={getCardEntry(catalog, card)}>
                {catalogEntry && <AddToRosterButton entry={catalogEntry} onOpenRoster={onOpenRoster} {...addButtonProps} />}
            </OwnedControl>
        </ScreenFooter>
    );
}

const styles = StyleSheet.create({
    // With the default padding the button wraps to a second row on a 375-point screen.
    addButton: {paddingHorizontal: 6},
    twoLineButton: {paddingHorizontal: 6, paddingVertical: 4},
});
