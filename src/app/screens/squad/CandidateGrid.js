import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {useTheme} from 'app/theme/ThemeProvider';
import {SCREEN_MARGIN} from 'app/theme/tokens';
import {CandidateTile} from './CandidateTile';

const MAX_COLUMN_COUNT = 5;
const COLUMN_GAP = 4;
/** The width at which a name of about 12 letters fits, at the default text size. */
const MIN_TILE_SIZE = 64;
const MAX_TEXT_SCALE = 1.6;

export function CandidateGrid({candidates, onToggle, onOpenEntry}) {
    const {t} = useTranslation('sharing');
    const minTileSize = MIN_TILE_SIZE * Math.min(useTheme().textScale, MAX_TEXT_SCALE);
    const availableWidth = useContentWidth() - 2 * SCREEN_MARGIN + COLUMN_GAP;
    const columnCount = Math.min(Math.floor(availableWidth / (minTileSize + COLUMN_GAP)), MAX_COLUMN_COUNT);
    const tileSize = Math.floor(availableWidth / columnCount) - COLUMN_GAP;
    const entries = candidates.map(({entry}) => entry);

    return (
        <View role="group" aria-label={t('squad.characters')} style={styles.grid}>
            {candidates.map(({entry, status}) => (
                <CandidateTile
                    key={entry.key}
                    entry={entry}
                    status={status}
                    size={tileSize}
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
