import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Meter} from 'app/components/Meter';
import {Panel} from 'app/components/Panel';
import {Skeleton} from 'app/components/Skeleton';
import {SkeletonBlock} from 'app/components/SkeletonBlock';
import {Span} from 'app/components/Span';
import {Text} from 'app/components/Text';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {selectCollectionSummary} from 'app/store/collectionSelectors';
import {createStylesHook} from 'app/theme/createStylesHook';
import {useTheme} from 'app/theme/ThemeProvider';

/** At this ratio, three columns that each hold two three-digit counts still fit. */
const FONT_SIZE_PER_CONTENT_WIDTH = 0.077;

function useCountFontSize() {
    const {isLargeText} = useTheme();
    const contentWidth = useContentWidth();
    return isLargeText ? 40 : Math.min(Math.round(contentWidth * FONT_SIZE_PER_CONTENT_WIDTH), 32);
}

export function CollectionSummary({firstPullStatus}) {
    const {t} = useTranslation('collection');
    const styles = useStyles();
    const summary = useSelector(selectCollectionSummary);
    const fontSize = useCountFontSize();
    const isKnown = firstPullStatus === 'done';

    function renderProgress({itemType, ownedCount, totalCount}) {
        const label = t(`itemTypes.${itemType}`);
        const description = t(isKnown ? 'summaryLabel' : 'download.summaryLabel', {itemType: label, ownedCount, totalCount});
        return (
            <View key={itemType} accessible role="img" aria-label={description} style={styles.progress}>
                <View style={styles.texts}>
                    {firstPullStatus === 'loading' ? (
                        <Skeleton style={styles.skeleton}>
                            <SkeletonBlock width={64} height={fontSize} />
                        </Skeleton>
                    ) : (
                        <Text variant="heading" style={{fontSize, lineHeight: fontSize + 8}}>
                            {isKnown ? ownedCount : t('common:unknownValue')}
                            <Span color="textSecondary" style={{fontSize: fontSize * 0.58}}>{` / ${totalCount}`}</Span>
                        </Text>
                    )}
                    <Text variant="caption" color="textSecondary">
                        {label}
                    </Text>
                </View>
                <Meter value={isKnown ? ownedCount : 0} maxValue={totalCount} color={ownedCount === totalCount ? 'success' : 'accent'} />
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
    skeleton: {paddingVertical: 4},
}));
