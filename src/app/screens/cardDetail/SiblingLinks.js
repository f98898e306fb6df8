import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from 'app/components/Icon';
import {Text} from 'app/components/Text';
import {Touchable} from 'app/components/Touchable';
import {createStylesHook} from 'app/theme/createStylesHook';
import {GAP, RADIUS} from 'app/theme/tokens';

/** Buttons to the previous and next of `cards`, for players who do not swipe. */
export function SiblingLinks({cards, index, onIndexChange}) {
    const {t} = useTranslation('cards');
    const styles = useStyles();

    function renderLink(direction, siblingIndex) {
        const sibling = cards[siblingIndex];
        const isNext = direction === 'next';

        if (!sibling) {
            return <View style={styles.spacer} />;
        }
        return (
            <Touchable
                aria-label={t(`siblings.${direction}Label`, {name: sibling.name})}
                onPress={() => onIndexChange(siblingIndex)}
                style={[styles.link, isNext && styles.nextLink]}>
                <Icon icon={isNext ? ChevronRight : ChevronLeft} color="textSecondary" />
                <View style={styles.texts}>
                    <Text variant="caption" color="textSecondary" maxScale={1.5} style={isNext && styles.nextText}>
                        {t(`siblings.${direction}`)}
                    </Text>
                    <Text variant="bodyStrong" maxScale={1.5} numberOfLines={1} style={isNext && styles.nextText}>
                        {sibling.name}
                    </Text>
                </View>
            </Touchable>
        );
    }

    return (
        <View style={styles.container}>
            <View style={styles.links}>
                {renderLink('previous', index - 1)}
                {renderLink('next', index + 1)}
            </View>
            <Text variant="caption" color="textSecondary" style={styles.position}>
                {t('siblings.position', {position: index + 1, cardCount: cards.length})}
            </Text>
        </View>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    container: {marginTop: 'auto', paddingTop: 8, gap: 8},
    links: {flexDirection: 'row', gap: GAP},
    link: {flex: 1, padding: 8, borderRadius: RADIUS.control, borderWidth: 1, borderColor: colors.border, flexDirection: 'row', alignItems: 'center', gap: 4},
    spacer: {flex: 1},
    nextLink: {flexDirection: 'row-reverse'},
    texts: {flex: 1},
    nextText: {textAlign: 'right'},
    position: {textAlign: 'center'},
}));
