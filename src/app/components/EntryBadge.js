import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectIsEntryUpdated} from 'app/store/lastSeenSlice';
import {Badge} from './Badge';

/** Marks an entry "Custom" or "Updated", or renders nothing. */
export function EntryBadge({entry}) {
    const {t} = useTranslation();
    const isUpdated = useSelector((state) => selectIsEntryUpdated(state, entry));

    if (entry.isCustom) {
        return <Badge label={t('entry.custom')} tone="link" />;
    }
    return isUpdated ? <Badge label={t('entry.updated')} /> : null;
}
