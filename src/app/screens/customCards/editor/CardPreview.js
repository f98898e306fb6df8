import sumBy from 'lodash/sumBy';
import takeWhile from 'lodash/takeWhile';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Chip} from 'app/components/Chip';
import {Icon} from 'app/components/Icon';
import {Panel} from 'app/components/Panel';
import {AbilityRow} from 'app/components/statCard/AbilityRow';
import {StatGrid} from 'app/components/statCard/StatGrid';
import {Text} from 'app/components/Text';
import {Touchable} from 'app/components/Touchable';
import {selectCatalog} from 'app/store/catalogSlice';
import {useTheme} from 'app/theme/ThemeProvider';
import {TOUCH_TARGET_SIZE} from 'app/theme/tokens';
import {compareCardSides} from 'core/catalog/cardSides';
import {createCustomEntry} from 'core/customCard/customEntries';
import {PreviewHeader} from './PreviewHeader';

const MAX_SHOWN_ABILITY_COUNT = 2;
const MAX_SHOWN_TEXT_LENGTH = 260;

/** Returns how many of the leading abilities fit without pushing the name field off the screen. */
function countShownAbilities(abilities) {
    const candidates = abilities.slice(0, MAX_SHOWN_ABILITY_COUNT);
    return takeWhile(candidates, (_candidate, index) => sumBy(candidates.slice(0, index + 1), 'ability.text.length') <= MAX_SHOWN_TEXT_LENGTH).length;
}

/** The card as it is typed, in short, built from Card Detail's parts. */
export function CardPreview({customCard, onOpenFullPreview}) {
    const {t} = useTranslation('customCards');
    const {isLargeText} = useTheme();
    const entry = createCustomEntry(customCard, useSelector(selectCatalog));
    const [selectedSideName, setSelectedSideName] = useState('healthy');
    const [card] = entry.cards;
    const {sideName, stats, abilities} = compareCardSides(card.stats, selectedSideName);
    const otherSideName = card.stats.sides.find(({side}) => side !== sideName)?.side;
    const shownCount = isLargeText ? 0 : countShownAbilities(abilities);

    return (
        <Panel role="group" aria-label={t('preview.title')}>
            <PreviewHeader entry={entry}>
                {otherSideName && (
                    <Chip
                        isOnArt
                        icon={RefreshCw}
                        label={t(`cards:side.${sideName}`)}
                        aria-label={t(`preview.flip.${otherSideName}`)}
                        onPress={() => setSelectedSideName(otherSideName)}
                    />
                )}
            </PreviewHeader>
            <StatGrid stats={stats} isFlipped={sideName === 'injured'} style={styles.statGrid} />
            {abilities.slice(0, shownCount).map(({ability, isExclusive}, index) => (
                <AbilityRow key={index} ability={ability} isExclusive={isExclusive} />
            ))}
            {abilities.length > shownCount && (
                <Touchable onPress={onOpenFullPreview} style={styles.moreRow}>
                    <Text variant="captionStrong" color="link">
                        {t(shownCount > 0 ? 'preview.moreAbilities' : 'preview.abilities', {count: abilities.length - shownCount})}
                    </Text>
                    <Icon icon={ChevronRight} size={16} color="link" />
                </Touchable>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    statGrid: {borderWidth: 0, borderRadius: 0},
    moreRow: {minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2},
});
