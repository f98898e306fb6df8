import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useOwnedQuantity} from 'app/components/collection/useOwnedQuantity';
import {EntryResultRow} from 'app/components/search/EntryResultRow';
import {Span} from 'app/components/Span';
import {Stepper} from 'app/components/Stepper';
import {useTheme} from 'app/theme/ThemeProvider';
import {GAP} from 'app/theme/tokens';
import {findMatchingPassage} from 'core/search/findMatchingPassage';

/** The row of a miniature or a card. Large text needs the whole width, so the stepper then stands below it. */
export const QuantityRow = memo(function QuantityRowContent({entry, queryText, onOpenEntry}) {
    const {isLargeText} = useTheme();
    const {sourceText, stepperProps} = useOwnedQuantity(entry);
    // A card that matches by its text shows that text instead.
    const isSourceShown = sourceText !== null && findMatchingPassage(entry, queryText).field === 'name';

    return (
        <>
            <EntryResultRow
                entry={entry}
                queryText={queryText}
                hasTypeLabel={entry.type !== 'miniature'}
                {...(isSourceShown && {subtitle: <Span color="success">{sourceText}</Span>, subtitleLineCount: 3})}
                trailing={null}
                trailingControl={!isLargeText && <Stepper {...stepperProps} style={styles.trailingStepper} />}
                onPress={() => onOpenEntry(entry)}
            />
            {isLargeText && <Stepper {...stepperProps} style={styles.stackedStepper} />}
        </>
    );
});

const styles = StyleSheet.create({
    trailingStepper: {marginLeft: 2, marginRight: 6},
    stackedStepper: {alignSelf: 'flex-end', marginRight: GAP, marginBottom: GAP},
});
