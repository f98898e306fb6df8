import {ListRow} from 'app/components/ListRow';
import {useTheme} from 'app/theme/ThemeProvider';
import {parseRulesDocument} from 'core/rules/parseRulesDocument';
import {getMainHeadingTexts} from 'core/rules/sections';
import {NumberTile} from '../NumberTile';

export function ChapterRow({chapter, chapterNumber, onPress}) {
    const {isLargeText} = useTheme();
    const subtitle = getMainHeadingTexts(parseRulesDocument(chapter)).join(', ');

    return (
        <ListRow
            leading={<NumberTile number={chapterNumber} />}
            title={chapter.title}
            subtitle={subtitle}
            subtitleLineCount={isLargeText ? 2 : 1}
            hasChevron
            onPress={onPress}
        />
    );
}
