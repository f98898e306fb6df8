import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Artwork} from 'app/components/art/Artwork';
import {OwnedMark} from 'app/components/collection/OwnedMark';
import {EntryBadge} from 'app/components/EntryBadge';
import {Text} from 'app/components/Text';
import {ThreatBadge} from 'app/components/ThreatBadge';
import {Touchable} from 'app/components/Touchable';
import {describeEntry} from 'app/i18n/describeEntry';
import {selectCatalog} from 'app/store/catalogSlice';
import {createStylesHook} from 'app/theme/createStylesHook';
import {GAP, RADIUS} from 'app/theme/tokens';

const ART_ASPECT_RATIO = 1.35;

export function EntryTile({entry, width, onPress}) {
    const {t} = useTranslation();
    const styles = useStyles();
    const catalog = useSelector(selectCatalog);

    return (
        <Touchable testID="catalog-entry" onPress={() => onPress(entry)} style={[styles.tile, {width}]}>
            <Artwork
                name={entry.name}
                color={entry.color}
                imagePath={entry.imagePath}
                width="100%"
                height={Math.round(width / ART_ASPECT_RATIO)}
                initialsSize={width * 0.28}
                borderRadius={0}
            />
            <View style={styles.texts}>
                <View style={styles.titleLine}>
                    <Text variant="rowTitle" style={styles.title}>
                        {entry.name}
                    </Text>
                    <EntryBadge entry={entry} />
                </View>
                <View style={styles.subtitleLine}>
                    <Text variant="caption" color="textSecondary" numberOfLines={3} style={styles.subtitle}>
                        {describeEntry(entry, catalog, t)}
                    </Text>
                    <OwnedMark entry={entry} />
                </View>
            </View>
            {entry.threat !== null && (
                <View style={styles.threat}>
                    <ThreatBadge threat={entry.threat} variant="onArt" size={30} />
                </View>
            )}
        </Touchable>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    tile: {borderRadius: RADIUS.panel, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface, overflow: 'hidden'},
    texts: {paddingHorizontal: GAP, paddingTop: 8, paddingBottom: 10},
    titleLine: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
    title: {maxWidth: '100%'},
    subtitleLine: {flexDirection: 'row', alignItems: 'flex-end', gap: 4},
    subtitle: {flex: 1},
    threat: {position: 'absolute', top: 7, right: 8},
}));
