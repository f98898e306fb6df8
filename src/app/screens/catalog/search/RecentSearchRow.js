import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from 'app/components/Icon';
import {IconButton} from 'app/components/IconButton';
import {Text} from 'app/components/Text';
import {Touchable} from 'app/components/Touchable';

export function RecentSearchRow({search, onPress, onRemove}) {
    const {t} = useTranslation('catalog');

    return (
        <View style={styles.row}>
            <Touchable onPress={onPress} style={styles.search}>
                <Icon icon={Clock} size={18} color="textSecondary" />
                <Text numberOfLines={1} style={styles.text}>
                    {search}
                </Text>
            </Touchable>
            <IconButton icon={X} iconSize={18} color="textSecondary" label={t('search.removeRecent', {search})} onPress={onRemove} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {paddingRight: 2, flexDirection: 'row', alignItems: 'center'},
    search: {flex: 1, minHeight: 48, paddingLeft: 15, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 11},
    text: {flex: 1},
});
