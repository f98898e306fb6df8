import {BookmarksScreen} from 'app/screens/rules/bookmarks/BookmarksScreen';
import {useLinks} from '../../useLinks';

export function BookmarksRoute() {
    const {goBack, openRule} = useLinks();
    return <BookmarksScreen onBack={goBack} onOpenRule={openRule} />;
}
