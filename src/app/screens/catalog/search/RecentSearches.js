import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Panel} from 'app/components/Panel';
import {Section} from 'app/components/Section';
import {useShowToast} from 'app/providers/ToastProvider';
import {removeRecentSearch, selectRecentSearches, setRecentSearches} from 'app/store/browseSlice';
import {RecentSearchRow} from './RecentSearchRow';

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
                    <RecentSearchRow key={search} search={search} onPress={() => onSelect(search)} onRemove={() => dispatch(removeRecentSearch(search))} />
                ))}
            </Panel>
        </Section>
    );
}
