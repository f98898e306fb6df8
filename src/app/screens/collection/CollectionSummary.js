import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Meter} from 'app/components/Meter';
import {Panel} from 'app/components/Panel';
import {Skeleton} from 'app/components/Skeleton';
import {SkeletonBlock} from 'app/components/SkeletonBlock';
import {Span} from 'app/components/Span';
import {Text} from 'app/components/Text';
import {selectCollectionSummary} from 'app/store/collectionSelectors';
import {createStylesHook} from 'app/theme/createStylesHook';

export function CollectionSummary({isLoading}) {
    const {t} = useTranslation('collection');
    const styles = useStyles();
    const summary = useSelector(selectCollectionSummary);

    function renderProgress({itemType, ownedCount, totalCount}) {
        const label = t(`itemTypes.${itemType}`);
        return (
            <View key={itemType} accessible role="img" aria-label={t('summaryLabel', {itemType: label, ownedCount, totalCount})} style={styles.progress}>
                <View style={styles.texts}>
                    {isLoading ? (
                        <Skeleton>
                            <SkeletonBlock width={64} height={28} style={styles.skeleton} />
                        </Skeleton>
                    ) : (
                        <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit style={styles.ownedCount}>
                            {ownedCount}
                            <Span color="textSecondary" style={styles.totalCount}>{` / ${totalCount}`}</Span>
                        </Text>
                    )}
                    <Text variant="caption" color="textSecondary">
                        {label}
                    </Text>
                </View>
                <Meter value={ownedCount} maxValue={totalCount} color={ownedCount === totalCount ? 'success' : 'accent'} />
            </View>
        );
    }

    return (
        <Panel isPadded style={styles.panel}>
            {summary.map(renderProgress)}
        </Panel>
    );
}

const useStyles = createStylesHook(({isLargeText}) => ({
    panel: {flexDirection: isLargeText ? 'column' : 'row', gap: 12},
    progress: {flex: isLargeText ? undefined : 1, gap: 6},
    texts: isLargeText ? {flexDirection: 'row-reverse', alignItems: 'baseline', justifyContent: 'space-between'} : {},
    ownedCount: isLargeText ? {fontSize: 40, lineHeight: 46} : {fontSize: 30, lineHeight: 38},
    totalCount: {fontSize: isLargeText ? 26 : 17},
    skeleton: {marginVertical: 5},
}));
