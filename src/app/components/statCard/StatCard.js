import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GAP} from 'app/theme/tokens';
import {compareCardSides} from 'core/catalog/cardSides';
import {SIDE_NAMES} from 'server/domain/cardStats';
import {SegmentedControl} from '../SegmentedControl';
import {Text} from '../Text';
import {AbilitySections} from './AbilitySections';
import {InjuredSummary} from './InjuredSummary';
import {KeywordSection} from './KeywordSection';
import {StatGrid} from './StatGrid';

/** The side toggle, stats, abilities and keywords of a stat card's `stats`, which has at least one side. */
export function StatCard({stats}) {
    const {t} = useTranslation('cards');
    const [selectedSideName, setSelectedSideName] = useState('healthy');
    const side = compareCardSides(stats, selectedSideName);
    const hasTwoSides = stats.sides.length > 1;
    const isFlipped = hasTwoSides && side.sideName === 'injured';

    return (
        <View style={styles.card}>
            {hasTwoSides && (
                <SegmentedControl
                    label={t('side.label')}
                    options={SIDE_NAMES.map((sideName) => ({value: sideName, label: t(`side.${sideName}`)}))}
                    value={side.sideName}
                    onChange={setSelectedSideName}
                />
            )}
            <StatGrid stats={side.stats} isFlipped={isFlipped} />
            {isFlipped && <InjuredSummary side={side} />}
            {!hasTwoSides && (
                <Text variant="caption" color="textSecondary">
                    {t('side.oneSided')}
                </Text>
            )}
            <AbilitySections abilities={side.abilities} isFlipped={isFlipped} />
            <KeywordSection keywords={side.keywords} sideName={side.sideName} />
            {!isFlipped && side.missingNames.length > 0 && (
                <Text variant="caption" color="textSecondary">
                    {t('side.injuredAdds', {names: side.missingNames.join(', ')})}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    card: {gap: GAP},
});
