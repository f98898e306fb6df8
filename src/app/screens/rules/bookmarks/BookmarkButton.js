import Bookmark from 'lucide-react-native/icons/bookmark';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from 'app/components/IconButton';
import {useShowToast} from 'app/providers/ToastProvider';
import {addBookmark, removeBookmark, selectIsBookmarked} from 'app/store/readingSlice';
import {useTheme} from 'app/theme/ThemeProvider';

/** Toggles the bookmark at `location`. With `isForCurrentSection`, its label says "this section" instead of the heading. */
export function BookmarkButton({location, isForCurrentSection = false, color = 'text', ...iconButtonProps}) {
    const {t} = useTranslation('rules');
    const {colors} = useTheme();
    const dispatch = useDispatch();
    const showToast = useShowToast();
    const isBookmarked = useSelector((state) => selectIsBookmarked(state, location));
    const name = location.headingText ?? location.documentTitle;

    function handleAdd() {
        dispatch(addBookmark(location));
        showToast({message: t('bookmarks.added', {name})});
    }

    function handleRemove() {
        dispatch(removeBookmark(location));
        showToast({message: t('bookmarks.removed'), action: {label: t('common:undo'), onPress: () => dispatch(addBookmark(location))}});
    }

    return (
        <IconButton
            icon={Bookmark}
            label={t(isBookmarked ? 'bookmarks.remove' : 'bookmarks.add', {name, context: isForCurrentSection ? 'current' : undefined})}
            color={isBookmarked ? 'link' : color}
            iconProps={{fill: isBookmarked ? colors.accent : 'none'}}
            onPress={isBookmarked ? handleRemove : handleAdd}
            {...iconButtonProps}
        />
    );
}
