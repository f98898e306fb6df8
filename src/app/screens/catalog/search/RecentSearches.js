import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Icon} from 'app/components/Icon';
import {IconButton} from 'app/components/IconButton';
import {ListRow} from 'app/components/ListRow';
import {Panel} from 'app/components/Panel';
import {Section} from 'app/components/Section';
import {Text} from 'app/components/Text';
import {useShowToast} from 'app/providers/ToastProvider';
import {removeRecentSearch, selectRecentSearches, setRecentSearches} from 'app/store/browseSlice';

export function RecentSearches({onSelect}) {
    const {t} = useTranslation('catalog');
    const dispatch = useDispatch();
    const showToast = useShowToast();
    const recentSearches = useSelector(selectRecentSearches);

    function clearRecentSearches() {
        dispatch(setRecentSearches([]));
        showToast({message: t('search.recentCleared'), action: {label: t('common:undo'), onPress: () => dispatch(setRecentSearches(recentSearches))}});
    }

    if (recentSearches.length === 0) {
        return null;
    }
    return (
        <Section title={t('search.recent')} action={{label: t('search.clearRecent'), onPress: clearRecentSearches}}>
            <Panel>
                {recentSearches.map((search) => (
                    <ListRow
                        key={search}
                        title={<Text>{search}</Text>}
                        leading={<Icon icon={Clock} size={18} color="textSecondary" />}
                        trailingControl={
                            <IconButton
                                icon={X}
                                iconSize={18}
                                color="textSecondary"
                                label={t('search.removeRecent', {search})}
                                onPress={() => dispatch(removeRecentSearch(search))}
                            />
                        }
                        onPress={() => onSelect(search)}
                    />
                ))}
            </Panel>
        </Section>
    );
}
