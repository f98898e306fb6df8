import Bookmark from 'lucide-react-native/icons/bookmark';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from 'app/components/EmptyState';
import {Screen} from 'app/components/Screen';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {StackHeader} from 'app/components/StackHeader';
import {selectResolvedBookmarks} from 'app/store/rulesSelectors';
import {ART_COLORS} from 'server/domain/artColors';
import {BookmarkList} from './BookmarkList';

export function BookmarksScreen({onBack, onOpenRule}) {
    const {t} = useTranslation('rules');
    const resolvedBookmarks = useSelector(selectResolvedBookmarks);

    return (
        <Screen>
            <StackHeader title={t('bookmarks.title')} onBack={onBack} />
            <ScreenScrollView>
                {resolvedBookmarks.length > 0 ? (
                    <BookmarkList resolvedBookmarks={resolvedBookmarks} onOpenRule={onOpenRule} />
                ) : (
                    <EmptyState
                        icon={Bookmark}
                        color={ART_COLORS.orange}
                        title={t('bookmarks.emptyTitle')}
                        message={t('bookmarks.emptyMessage')}
                        action={{label: t('backToRules'), onPress: onBack}}
                    />
                )}
            </ScreenScrollView>
        </Screen>
    );
}
