import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {describeEntry} from 'app/i18n/describeEntry';
import {selectCatalog} from 'app/store/catalogSlice';
import {Artwork} from './art/Artwork';
import {OwnedMark} from './collection/OwnedMark';
import {EntryBadge} from './EntryBadge';
import {ListRow} from './ListRow';
import {ThreatBadge} from './ThreatBadge';

/** The ListRow of a catalog entry. `onPress` receives the entry, and any ListRow prop overrides the default. */
export const EntryRow = memo(function EntryRowContent({entry, artworkSize, hasOwnedMark = true, onPress, ...listRowProps}) {
    const {t} = useTranslation();
    const catalog = useSelector(selectCatalog);

    return (
        <ListRow
            title={entry.name}
            subtitle={describeEntry(entry, catalog, t)}
            leading={<Artwork name={entry.name} color={entry.color} imagePath={entry.imagePath} height={artworkSize} />}
            badge={<EntryBadge entry={entry} />}
            trailing={
                <>
                    {hasOwnedMark && <OwnedMark entry={entry} />}
                    {entry.threat !== null && <ThreatBadge threat={entry.threat} />}
                </>
            }
            onPress={onPress && (() => onPress(entry))}
            {...listRowProps}
        />
    );
});
