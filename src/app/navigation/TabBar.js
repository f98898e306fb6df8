import BookOpen from 'lucide-react-native/icons/book-open';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Layers from 'lucide-react-native/icons/layers';
import Package from 'lucide-react-native/icons/package';
import Swords from 'lucide-react-native/icons/swords';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {Icon} from 'app/components/Icon';
import {Text} from 'app/components/Text';
import {Touchable} from 'app/components/Touchable';
import {createStylesHook} from 'app/theme/createStylesHook';
import {MAX_CONTENT_WIDTH, RADIUS} from 'app/theme/tokens';

const TAB_ICONS = {Catalog: Layers, Rosters: Swords, Collection: Package, Rules: BookOpen, Account: CircleUser};

/** The iOS inset includes a margin above the home indicator, which the bar may use. Android's navigation bar fills its inset. */
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : 8;

export function TabBar({state, navigation, insets}) {
    const {t} = useTranslation();
    const styles = useStyles();

    // A list hears the `tabPress` of the tab that is already selected, and scrolls to its top.
    function handleTabPress(route, isSelected) {
        navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
        if (!isSelected) {
            navigation.navigate(route.name);
        }
    }

    function renderTab(route, index) {
        const isSelected = index === state.index;
        return (
            <Touchable key={route.key} role="tab" aria-selected={isSelected} onPress={() => handleTabPress(route, isSelected)} style={styles.tab}>
                <View style={[styles.pill, isSelected && styles.selectedPill]}>
                    <Icon icon={TAB_ICONS[route.name]} size={22} color={isSelected ? 'onAccent' : 'textSecondary'} />
                </View>
                <Text variant="captionStrong" color={isSelected ? 'text' : 'textSecondary'} numberOfLines={1} style={styles.label}>
                    {t(`tabs.${route.name}`)}
                </Text>
            </Touchable>
        );
    }

    return (
        <View role="tablist" aria-label={t('appName')} style={[styles.bar, {paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, 4)}]}>
            {state.routes.map(renderTab)}
        </View>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    bar: {flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
    tab: {flex: 1, maxWidth: MAX_CONTENT_WIDTH / 5, paddingTop: 7, paddingBottom: 4, alignItems: 'center', gap: 2},
    pill: {width: 52, height: 30, borderRadius: RADIUS.pill, overflow: 'hidden', alignItems: 'center', justifyContent: 'center'},
    selectedPill: {backgroundColor: colors.accent},
    // Five labels fit a 320-point screen at this size only, so they keep it at every text size, as the system's tab bars do.
    label: {fontSize: 12, lineHeight: 16},
}));
