import {Badge} from 'app/components/Badge';
import {EntryRow} from 'app/components/EntryRow';
import {HighlightedText} from 'app/components/search/HighlightedText';
import {PassageSnippet} from 'app/components/search/PassageSnippet';
import {useSnippetLineCount} from 'app/components/search/useSnippetLineCount';
import {joinDetails} from 'app/i18n/describeEntry';
import {formatCalendarDate} from 'core/catalog/calendarDate';

export function ErrataResultRow({errata, entry, queryText, onPress}) {
    return (
        <EntryRow
            entry={entry}
            title={<HighlightedText text={entry.name} queryText={queryText} />}
            badge={<Badge label={formatCalendarDate(errata.date)} tone="textSecondary" />}
            subtitle={<PassageSnippet text={joinDetails([errata.summary, errata.text])} queryText={queryText} />}
            subtitleLineCount={useSnippetLineCount()}
            trailing={null}
            hasChevron
            onPress={onPress}
        />
    );
}
