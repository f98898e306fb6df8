import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Chip} from 'app/components/Chip';
import {AffiliationChips} from 'app/components/entryDetail/AffiliationChips';
import {describeEntry} from 'app/i18n/describeEntry';
import {selectCatalog} from 'app/store/catalogSlice';

/** A card's affiliations. Without any, one chip says what stands in their place, such as "Any affiliation" or "Secure crisis". */
export function CardChips({entry, onOpenAffiliation}) {
    const {t} = useTranslation();
    const catalog = useSelector(selectCatalog);

    return entry.affiliationIds.length > 0 ? (
        <AffiliationChips entry={entry} onOpenAffiliation={onOpenAffiliation} />
    ) : (
        <Chip label={describeEntry(entry, catalog, t)} isOnArt />
    );
}
