import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Icon} from 'app/components/Icon';
import {Meter} from 'app/components/Meter';
import {Panel} from 'app/components/Panel';
import {Text} from 'app/components/Text';
import {Touchable} from 'app/components/Touchable';
import {selectLastReading} from 'app/store/rulesSelectors';
import {GAP} from 'app/theme/tokens';
import {formatRulesLocation} from 'core/rules/resolveRulesLink';

export function ContinueReadingPanel({onOpenRule}) {
    const {t} = useTranslation('rules');
    const lastReading = useSelector(selectLastReading);

    if (!lastReading) {
        return null;
    }

    const {location, progress} = lastReading;
    const locationName = formatRulesLocation(location);

    return (
        <Touchable
            aria-label={t('home.continueReadingLabel', {location: locationName, percentage: Math.round(progress * 100)})}
            onPress={() => onOpenRule({documentId: location.documentId})}>
            <Panel isPadded style={styles.panel}>
                <View style={styles.row}>
                    <View style={styles.texts}>
                        <Text variant="sectionLabel" color="textSecondary">
                            {t('home.continueReading')}
                        </Text>
                        <Text variant="rowTitle">{locationName}</Text>
                    </View>
                    <Icon icon={ChevronRight} color="textSecondary" />
                </View>
                <Meter value={progress} maxValue={1} />
            </Panel>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    panel: {gap: 8},
    row: {flexDirection: 'row', alignItems: 'center', gap: GAP},
    texts: {flex: 1},
});
