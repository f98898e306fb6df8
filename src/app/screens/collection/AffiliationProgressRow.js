import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Artwork} from 'app/components/art/Artwork';
import {Badge} from 'app/components/Badge';
import {Meter} from 'app/components/Meter';
import {Text} from 'app/components/Text';
import {Touchable} from 'app/components/Touchable';
import {joinDetails} from 'app/i18n/describeEntry';
import {selectCatalog} from 'app/store/catalogSlice';
import {createStylesHook} from 'app/theme/createStylesHook';
import {GAP} from 'app/theme/tokens';
import {getEntry} from 'core/catalog/entries';
import {getAffiliationColor} from 'server/domain/artColors';

export function AffiliationProgressRow({affiliation, characters, tactics, percentage, onPress}) {
    const {t} = useTranslation('collection');
    const styles = useStyles();
    const leader = useSelector((state) => getEntry(selectCatalog(state), 'character', affiliation.leaderIds[0]));
    const isComplete = percentage === 100;

    const describeProgress = (key, {ownedCount, totalCount}) => totalCount > 0 && t(key, {ownedCount, count: totalCount});
    const details = [describeProgress('affiliations.characters', characters), describeProgress('affiliations.tactics', tactics)];

    return (
        <Touchable onPress={onPress} style={styles.row} pressedStyle={styles.pressed}>
            <Artwork name={affiliation.name} color={getAffiliationColor(affiliation)} imagePath={leader?.imagePath} />
            <View style={styles.texts}>
                <View style={styles.titleLine}>
                    <Text variant="rowTitle" style={styles.title}>
                        {affiliation.name}
                    </Text>
                    {isComplete ? (
                        <Badge label={t('affiliations.complete')} tone="success" />
                    ) : (
                        <Text variant="rowTitle" color="textSecondary">
                            {t('affiliations.percentage', {percentage})}
                        </Text>
                    )}
                </View>
                <Text variant="caption" color="textSecondary">
                    {joinDetails(details)}
                </Text>
                <Meter value={percentage} maxValue={100} color={isComplete ? 'success' : 'accent'} style={styles.meter} />
            </View>
        </Touchable>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    row: {padding: GAP, flexDirection: 'row', alignItems: 'center', gap: GAP},
    pressed: {backgroundColor: colors.surfaceRaised},
    texts: {flex: 1},
    titleLine: {flexDirection: 'row', alignItems: 'center', gap: 8},
    title: {flex: 1},
    meter: {marginTop: 6},
}));
