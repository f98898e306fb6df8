import groupBy from 'lodash/groupBy';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_ROSTER_LIST_LENGTH} from 'server/domain/limits';
import {Panel} from 'app/components/Panel';
import {Section} from 'app/components/Section';
import {Text} from 'app/components/Text';
import {joinDetails} from 'app/i18n/describeEntry';
import {GAP} from 'app/theme/tokens';

/** Every line or code that was not imported, grouped by the reason. */
export function SkippedItems({skippedItems}) {
    const {t} = useTranslation('rosters');

    function renderGroup([skipReason, items]) {
        const sourceTexts = items.map(({sourceText}) => sourceText);
        return (
            <View key={skipReason} style={styles.group}>
                <Text variant="captionStrong" color="warning">
                    {t(`import.skipReasons.${skipReason}`, {limit: MAX_ROSTER_LIST_LENGTH})}
                </Text>
                <Text>{skipReason === 'unknown_name' ? sourceTexts.join('\n') : joinDetails(sourceTexts)}</Text>
            </View>
        );
    }

    if (skippedItems.length === 0) {
        return null;
    }
    return (
        <Section title={t('import.skipped')} detail={String(skippedItems.length)}>
            <Panel>{Object.entries(groupBy(skippedItems, 'skipReason')).map(renderGroup)}</Panel>
        </Section>
    );
}

const styles = StyleSheet.create({
    group: {padding: GAP, gap: 2},
});
