import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EntryRow} from 'app/components/EntryRow';
import {describeEntry, joinDetails} from 'app/i18n/describeEntry';
import {selectCatalog} from 'app/store/catalogSlice';
import {findMatchingPassage} from 'core/search/findMatchingPassage';
import {findNameRanges} from 'core/search/matchRanges';
import {HighlightedText} from './HighlightedText';
import {PassageSnippet} from './PassageSnippet';
import {useSnippetLineCount} from './useSnippetLineCount';

/**
 * An EntryRow that shows why it matches `queryText`, or a plain one while that is blank. `hasTypeLabel` is for a list of mixed types.
 * `onPress` receives the entry and the id of its matching card, which for a character may be another form.
 */
export const EntryResultRow = memo(function EntryResultRowContent({entry, queryText, hasTypeLabel = false, onPress, ...entryRowProps}) {
    const {t} = useTranslation();
    const catalog = useSelector(selectCatalog);
    const snippetLineCount = useSnippetLineCount();
    const passage = findMatchingPassage(entry, queryText);
    const nameRanges = findNameRanges(entry.name, queryText);

    function renderSubtitle() {
        if (passage.field === 'label' || passage.field === 'text') {
            return <PassageSnippet title={passage.title} text={passage.text} queryText={queryText} />;
        }
        // The description of a crisis already names its type.
        const typeLabel = hasTypeLabel && entry.type !== 'crisis' && t(`entry.types.${entry.type}`);
        const isOwnName = passage.title === entry.name;
        const text = joinDetails([typeLabel, isOwnName ? describeEntry(entry, catalog, t) : passage.title]);
        return isOwnName && nameRanges.length > 0 ? text : <HighlightedText text={text} queryText={queryText} />;
    }

    return (
        <EntryRow
            entry={entry}
            title={<HighlightedText text={entry.name} ranges={nameRanges} />}
            subtitle={renderSubtitle()}
            subtitleLineCount={snippetLineCount}
            onPress={onPress && (() => onPress(entry, passage.cardId))}
            {...entryRowProps}
        />
    );
});
