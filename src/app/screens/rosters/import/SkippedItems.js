import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from 'app/components/Banner';
import {Panel} from 'app/components/Panel';
import {Section} from 'app/components/Section';
import {Text} from 'app/components/Text';
import {joinDetails} from 'app/i18n/describeEntry';
import {GAP} from 'app/theme/tokens';
import {MAX_ROSTER_LIST_LENGTH} from 'server/domain/limits';

/** A notice of repeats, and every other line or code that was not imported, grouped by the reason. */
export function SkippedItems({skippedItems}) {
    const {t} = useTranslation('rosters');
    const [repeatedItems, omittedItems] = partition(skippedItems, {skipReason: 'repeated'});
    const repeatedNames = uniq(repeatedItems.map(({sourceText}) => sourceText));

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

    return (
        <>
            {repeatedNames.length > 0 && (
                <Banner
                    icon={CopyCheck}
                    message={t('import.repeated', {count: repeatedNames.length, name: repeatedNames[0], otherCount: repeatedNames.length - 1})}
                />
            )}
            {omittedItems.length > 0 && (
                <Section title={t('import.skipped')} detail={String(omittedItems.length)}>
                    <Panel>{Object.entries(groupBy(omittedItems, 'skipReason')).map(renderGroup)}</Panel>
                </Section>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    group: {padding: GAP, gap: 2},
});
