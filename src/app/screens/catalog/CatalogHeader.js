import History from 'lucide-react-native/icons/history';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from 'app/components/IconButton';
import {TabHeader} from 'app/components/TabHeader';
import {selectUpdatedCardCount} from 'app/store/browseSelectors';
import {selectLayout, setLayout} from 'app/store/browseSlice';
import {selectHasCatalog} from 'app/store/catalogSlice';
import {createStylesHook} from 'app/theme/createStylesHook';

const LAYOUT_ICONS = {list: List, grid: LayoutGrid};

export function CatalogHeader({onOpenWhatChanged}) {
    const {t} = useTranslation('catalog');
    const dispatch = useDispatch();
    const styles = useStyles();
    const hasCatalog = useSelector(selectHasCatalog);
    const updatedCardCount = useSelector(selectUpdatedCardCount);
    const otherLayout = useSelector(selectLayout) === 'list' ? 'grid' : 'list';

    if (!hasCatalog) {
        return <TabHeader title={t('title')} />;
    }
    return (
        <TabHeader title={t('title')}>
            <View>
                <IconButton variant="raised" icon={History} label={t('whatChanged', {count: updatedCardCount})} onPress={onOpenWhatChanged} />
                {updatedCardCount > 0 && <View style={styles.unseenIndicator} />}
            </View>
            <IconButton variant="raised" icon={LAYOUT_ICONS[otherLayout]} label={t(`showAs.${otherLayout}`)} onPress={() => dispatch(setLayout(otherLayout))} />
        </TabHeader>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    unseenIndicator: {
        position: 'absolute',
        top: 1,
        right: 1,
        width: 14,
        height: 14,
        borderRadius: 7,
        borderWidth: 2,
        borderColor: colors.background,
        backgroundColor: colors.info,
        pointerEvents: 'none',
    },
}));
