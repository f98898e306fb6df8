import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from 'app/components/Badge';
import {Meter} from 'app/components/Meter';
import {Panel} from 'app/components/Panel';
import {Text} from 'app/components/Text';
import {TextButton} from 'app/components/TextButton';
import {useTheme} from 'app/theme/ThemeProvider';
import {GAP} from 'app/theme/tokens';
import {describeSquad} from './describeSquad';

const MAX_TEXT_SCALE = 1.5;
const HINT_PADDING = 6;

/** The threat that a squad uses. The hint always reserves two lines, so that the grid below does not move between taps. */
export function SquadSummary({squad, onClear}) {
    const {t} = useTranslation('sharing');
    const {isLargeText, getTextStyle} = useTheme();
    const {lineHeight} = getTextStyle('caption', MAX_TEXT_SCALE);
    const {members, affiliations, usedThreat, threatLimit, remainingThreat, alterEgoConflict} = squad;
    const hasMembers = members.length > 0;
    const isLegal = remainingThreat >= 0 && !alterEgoConflict;
    const legalColor = remainingThreat === 0 ? 'success' : 'accent';

    function renderBadge() {
        if (affiliations.length === 0) {
            return <Badge tone="textSecondary" label={t('squad.noAffiliation')} />;
        }
        const [{affiliation, memberCount}] = affiliations;
        return <Badge tone="success" label={t('squad.affiliationBadge', {name: affiliation.name, memberCount, squadSize: members.length})} />;
    }

    return (
        <Panel isPadded style={styles.panel}>
            <View style={isLargeText ? styles.titleStack : styles.titleLine}>
                <Text aria-live="polite" variant="heading" maxScale={MAX_TEXT_SCALE} style={styles.title}>
                    {t('squad.usedThreat', {usedThreat, threatLimit})}
                </Text>
                <View style={styles.badge}>{renderBadge()}</View>
            </View>
            <Meter value={usedThreat} maxValue={threatLimit} color={isLegal ? legalColor : 'error'} />
            <View style={[styles.hintLine, {minHeight: 2 * (lineHeight + HINT_PADDING)}]}>
                <Text variant={isLegal ? 'caption' : 'captionStrong'} color={isLegal ? 'textSecondary' : 'error'} maxScale={MAX_TEXT_SCALE} style={styles.hint}>
                    {describeSquad(squad, t)}
                </Text>
                {hasMembers && (
                    <TextButton
                        variant="captionStrong"
                        label={t('squad.clear')}
                        aria-label={t('squad.clearLabel')}
                        onPress={onClear}
                        style={styles.clearButton}
                    />
                )}
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: {paddingTop: 8, paddingBottom: 2},
    titleLine: {minHeight: 36, marginBottom: 6, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: GAP},
    titleStack: {marginBottom: 10, alignItems: 'flex-start', gap: 2},
    title: {flexShrink: 0},
    badge: {flexShrink: 1},
    hintLine: {flexDirection: 'row', alignItems: 'center'},
    clearButton: {marginRight: -6, paddingHorizontal: 6},
    hint: {flex: 1, paddingVertical: HINT_PADDING},
});
