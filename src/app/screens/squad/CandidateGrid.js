import clamp from 'lodash/clamp';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {useTheme} from 'app/theme/ThemeProvider';
import {SCREEN_MARGIN} from 'app/theme/tokens';
import {CandidateTile} from './CandidateTile';

const MAX_COLUMN_COUNT = 5;
const COLUMN_GAP = 4;
const MAX_TEXT_SCALE = 1.6;

// At the default text size.
const AVERAGE_LETTER_WIDTH = 5.6;
const MIN_NAME_WIDTH = 64;
const MAX_NAME_WIDTH = 92;

/** Names wrap and are never truncated. This estimates the width at which they wrap between words only. */
function estimateNameWidth(entries) {
    const wordLengths = entries.flatMap(({name}) => name.split(/[ -]/)).map((word) => word.length);
    return clamp(Math.max(...wordLengths) * AVERAGE_LETTER_WIDTH, MIN_NAME_WIDTH, MAX_NAME_WIDTH);
}

export function CandidateGrid({candidates, onToggle, onOpenEntry}) {
    const {t} = useTranslation('sharing');
    const entries = candidates.map(({entry}) => entry);
    const minTileWidth = estimateNameWidth(entries) * Math.min(useTheme().textScale, MAX_TEXT_SCALE);
    const availableWidth = useContentWidth() - 2 * SCREEN_MARGIN + COLUMN_GAP;
    const columnCount = Math.min(Math.floor(availableWidth / (minTileWidth + COLUMN_GAP)), MAX_COLUMN_COUNT);
    const tileWidth = Math.floor(availableWidth / columnCount) - COLUMN_GAP;

    return (
        <View role="group" aria-label={t('squad.characters')} style={styles.grid}>
            {candidates.map(({entry, status}) => (
                <CandidateTile
                    key={entry.key}
                    entry={entry}
                    status={status}
                    width={tileWidth}
                    maxTextScale={MAX_TEXT_SCALE}
                    onToggle={() => onToggle(entry)}
                    onOpen={() => onOpenEntry(entry, entries)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', columnGap: COLUMN_GAP, rowGap: 8},
});
