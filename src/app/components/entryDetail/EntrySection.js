import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EntryRow} from '../EntryRow';
import {Panel} from '../Panel';
import {Section} from '../Section';
import {TextButton} from '../TextButton';

/** Links to `entries`, or renders nothing when there are none. A long list shows `initialRowCount` rows until it is expanded. */
export function EntrySection({title, entries, initialRowCount = 20, onOpenEntry}) {
    const {t} = useTranslation('cards');
    const [isExpanded, setIsExpanded] = useState(false);
    // The button takes the space of a row, so hiding a single row would save nothing.
    const isTruncated = !isExpanded && entries.length > initialRowCount + 1;

    if (entries.length === 0) {
        return null;
    }
    return (
        <Section title={title} detail={entries.length > 1 ? String(entries.length) : undefined}>
            <Panel role="group" aria-label={title}>
                {(isTruncated ? entries.slice(0, initialRowCount) : entries).map((entry) => (
                    <EntryRow key={entry.key} entry={entry} hasChevron={entry.threat === null} onPress={() => onOpenEntry(entry, entries)} />
                ))}
                {isTruncated && <TextButton label={t('related.showAll', {entryCount: entries.length})} onPress={() => setIsExpanded(true)} />}
            </Panel>
        </Section>
    );
}
