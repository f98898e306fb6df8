import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useOwnedQuantity} from 'app/components/collection/useOwnedQuantity';
import {EntryResultRow} from 'app/components/search/EntryResultRow';
import {Span} from 'app/components/Span';
import {Stepper} from 'app/components/Stepper';
import {useIsNarrow} from 'app/hooks/useIsNarrow';
import {formatNames} from 'app/i18n/formatNames';
import {selectCatalog} from 'app/store/catalogSlice';
import {useTheme} from 'app/theme/ThemeProvider';
import {GAP} from 'app/theme/tokens';
import {getMiniatureBoxSets} from 'core/catalog/relatedEntries';
import {findMatchingPassage} from 'core/search/findMatchingPassage';

/** On a narrow phone the artwork shrinks, so that a long word fits beside the stepper. */
const SMALL_ARTWORK_SIZE = 36;

/** The row of a miniature or a card. Large text needs the whole width, so the stepper then stands below it. */
export const QuantityRow = memo(function QuantityRowContent({entry, queryText, onOpenEntry}) {
    const {t} = useTranslation('collection');
    const {isLargeText} = useTheme();
    const isNarrow = useIsNarrow();
    const catalog = useSelector(selectCatalog);
    const {sourceText, stepperProps} = useOwnedQuantity(entry);

    /** Returns null where the default subtitle says more, as it does for a card that matches by its text. */
    function renderBoxSetNames() {
        if (sourceText !== null) {
            return findMatchingPassage(entry, queryText).field === 'name' ? <Span color="success">{sourceText}</Span> : null;
        }
        // Several miniatures can share a name, and their box sets tell them apart.
        const boxSets = entry.type === 'miniature' ? getMiniatureBoxSets(catalog, entry.row) : [];
        return boxSets.length > 0 ? t('source.soldIn', {boxSets: formatNames(boxSets, t)}) : null;
    }
    const subtitle = renderBoxSetNames();

    return (
        <>
            <EntryResultRow
                entry={entry}
                queryText={queryText}
                artworkSize={isNarrow ? SMALL_ARTWORK_SIZE : undefined}
                hasTypeLabel={entry.type !== 'miniature'}
                {...(subtitle && {subtitle, subtitleLineCount: 3})}
                trailing={null}
                trailingControl={!isLargeText && <Stepper {...stepperProps} style={styles.trailingStepper} />}
                onPress={() => onOpenEntry(entry)}
            />
            {isLargeText && <Stepper {...stepperProps} style={styles.stackedStepper} />}
        </>
    );
});

const styles = StyleSheet.create({
    trailingStepper: {marginRight: 6},
    stackedStepper: {alignSelf: 'flex-end', marginRight: GAP, marginBottom: GAP},
});
