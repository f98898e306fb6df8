import BookA from 'lucide-react-native/icons/book-a';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {useTranslation} from 'react-i18next';
import {formatRulesLocation} from 'core/rules/resolveRulesLink';
import {createSnippet} from 'core/search/createSnippet';
import {useOpenGlossaryTerm} from '../glossary/GlossaryContext';
import {IconTile} from '../IconTile';
import {ListRow} from '../ListRow';
import {Span} from '../Span';
import {HighlightedText} from './HighlightedText';
import {useSnippetLineCount} from './useSnippetLineCount';

const ICONS_BY_TYPE = {rules: BookOpen, cheatsheet: ClipboardList, term: BookA};

/**
 * A `RulesItem` as a search result. A term opens the glossary sheet, and a section calls `onOpenRule` with the reader's params.
 * `onOpen` is called for both.
 */
export function RulesResultRow({item, queryText, tileSize, onOpenRule, onOpen}) {
    const {t} = useTranslation('rules');
    const openGlossaryTerm = useOpenGlossaryTerm();
    const snippetLineCount = useSnippetLineCount();

    function handlePress() {
        onOpen?.();
        if (item.type === 'term') {
            openGlossaryTerm(item.termId);
        } else {
            onOpenRule({documentId: item.documentId, headingSlug: item.headingSlug, queryText});
        }
    }

    return (
        <ListRow
            leading={<IconTile icon={ICONS_BY_TYPE[item.type]} size={tileSize} />}
            title={<HighlightedText text={item.type === 'term' ? item.name : formatRulesLocation(item)} queryText={queryText} />}
            subtitle={
                <>
                    <Span font="semiBold">{t(`search.types.${item.type}`)}</Span>
                    {item.text !== '' && ' · '}
                    <HighlightedText {...createSnippet(item.text, queryText, item.name)} />
                </>
            }
            subtitleLineCount={snippetLineCount}
            onPress={handlePress}
        />
    );
}
