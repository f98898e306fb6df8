import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from 'app/components/Badge';
import {ErrataText} from 'app/components/cardText/ErrataText';
import {EntryRow} from 'app/components/EntryRow';
import {joinDetails} from 'app/i18n/describeEntry';
import {GAP} from 'app/theme/tokens';
import {convertToPlainText} from 'core/cardText/parseCardText';
import {formatCalendarDate} from 'core/catalog/calendarDate';

/** A link to a changed card above the text of its errata. */
export function ChangeRow({change: {entry, errata}, isUnseen, onPress}) {
    const {t} = useTranslation('cards');
    const subtitle = errata
        ? joinDetails([isUnseen && formatCalendarDate(errata.date), convertToPlainText(errata.summary)])
        : t('whatChanged.editedWithoutErrata');

    return (
        <>
            <EntryRow
                entry={entry}
                subtitle={subtitle}
                artworkSize={44}
                badge={isUnseen && <Badge label={t('common:entry.updated')} />}
                trailing={null}
                hasChevron
                onPress={onPress}
            />
            {Boolean(errata?.text || errata?.previousText) && (
                <View style={styles.text}>
                    <ErrataText errata={errata} />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    text: {paddingHorizontal: GAP, paddingBottom: GAP},
});
