import {ListRow} from 'app/components/ListRow';
import {parseRulesDocument} from 'core/rules/parseRulesDocument';
import {getMainHeadingTexts} from 'core/rules/sections';
import {NumberTile} from '../NumberTile';

export function ChapterRow({chapter, chapterNumber, onPress}) {
    const subtitle = getMainHeadingTexts(parseRulesDocument(chapter)).join(', ');
    return <ListRow leading={<NumberTile number={chapterNumber} />} title={chapter.title} subtitle={subtitle} hasChevron onPress={onPress} />;
}
