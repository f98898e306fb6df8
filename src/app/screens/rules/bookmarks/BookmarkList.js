import {useTranslation} from 'react-i18next';
import {ListRow} from 'app/components/ListRow';
import {Panel} from 'app/components/Panel';
import {formatRulesLocation} from 'core/rules/resolveRulesLink';
import {createSnippet} from 'core/search/createSnippet';
import {BookmarkButton} from './BookmarkButton';

export function BookmarkList({resolvedBookmarks, subtitleLineCount, onOpenRule}) {
    const {t} = useTranslation('rules');

    function renderBookmark({bookmark, location, isHeadingRemoved, bodyText}) {
        const {documentId, documentTitle, headingSlug} = location;
        const bookmarkedLocation = isHeadingRemoved ? {...bookmark, documentTitle} : location;

        return (
            <ListRow
                key={`${documentId}#${bookmark.headingSlug ?? ''}`}
                title={formatRulesLocation(bookmarkedLocation)}
                subtitle={isHeadingRemoved ? t('bookmarks.headingRemoved', {title: documentTitle}) : createSnippet(bodyText, '').text}
                subtitleLineCount={subtitleLineCount}
                trailingControl={<BookmarkButton location={bookmarkedLocation} />}
                onPress={() => onOpenRule({documentId, headingSlug})}
            />
        );
    }

    return <Panel>{resolvedBookmarks.map(renderBookmark)}</Panel>;
}
