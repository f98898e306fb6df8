import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Text} from 'app/components/Text';
import {describeFilter} from 'app/i18n/describeFilter';
import {selectCatalog} from 'app/store/catalogSlice';
import {createStylesHook} from 'app/theme/createStylesHook';
import {SCREEN_MARGIN} from 'app/theme/tokens';
import {getAffiliationColor} from 'server/domain/artColors';

/** The sticky header of an affiliation's entries. */
export function GroupHeader({affiliationId, entryCount}) {
    const {t} = useTranslation();
    const styles = useStyles();
    const catalog = useSelector(selectCatalog);

    return (
        <View style={styles.header}>
            <View style={[styles.colorBar, {backgroundColor: getAffiliationColor(catalog.affiliationsById.get(affiliationId))}]} />
            <Text role="heading" variant="rowTitle" maxScale={1.4} style={styles.name}>
                {describeFilter({facet: 'affiliation', value: affiliationId}, catalog, t)}
            </Text>
            <Text variant="captionStrong" color="textSecondary" maxScale={1.5}>
                {entryCount}
            </Text>
        </View>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    header: {paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 10, backgroundColor: colors.background},
    colorBar: {width: 8, height: 18, marginLeft: 2, borderRadius: 2, transform: [{rotate: '12deg'}]},
    name: {flex: 1},
}));
