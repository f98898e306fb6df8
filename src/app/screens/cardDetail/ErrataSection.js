import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from 'app/components/Badge';
import {ErrataText} from 'app/components/cardText/ErrataText';
import {Panel} from 'app/components/Panel';
import {Section} from 'app/components/Section';
import {Text} from 'app/components/Text';
import {convertToPlainText} from 'core/cardText/parseCardText';
import {formatCalendarDate} from 'core/catalog/calendarDate';

export function ErrataSection({errataList, unseenErrataList}) {
    const {t} = useTranslation('cards');

    return (
        <Section title={t('errata.title')}>
            <Panel>
                {errataList.map((errata) => (
                    <View key={errata.id} style={styles.errata}>
                        <View style={styles.header}>
                            <View style={styles.titles}>
                                <Text role="heading" variant="rowTitle">
                                    {convertToPlainText(errata.summary)}
                                </Text>
                                <Text variant="caption" color="textSecondary">
                                    {formatCalendarDate(errata.date)}
                                </Text>
                            </View>
                            {unseenErrataList.includes(errata) && <Badge label={t('errata.new')} />}
                        </View>
                        <ErrataText errata={errata} />
                    </View>
                ))}
            </Panel>
        </Section>
    );
}

const styles = StyleSheet.create({
    errata: {paddingHorizontal: 14, paddingVertical: 11, gap: 6},
    header: {flexDirection: 'row', alignItems: 'flex-start', gap: 8},
    titles: {flex: 1},
});
