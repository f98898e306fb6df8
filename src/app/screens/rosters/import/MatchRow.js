import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {CheckMark} from 'app/components/CheckMark';
import {EntryRow} from 'app/components/EntryRow';
import {joinDetails} from 'app/i18n/describeEntry';
import {selectCatalog} from 'app/store/catalogSlice';
import {getDistinguishingAlterEgo} from 'core/catalog/getDistinguishingAlterEgo';
import {ROSTER_ARTWORK_SIZE} from '../parts/RosterItemRow';

/** A checkbox for the card that `sourceText` is taken to mean. `onChoose` receives `entry`, or null when it is unchecked. */
export function MatchRow({entry, sourceText, isChecked, onChoose}) {
    const {t} = useTranslation('rosters');
    const catalog = useSelector(selectCatalog);

    return (
        <EntryRow
            entry={entry}
            artworkSize={ROSTER_ARTWORK_SIZE}
            subtitle={joinDetails([getDistinguishingAlterEgo(entry, catalog), t('import.source', {text: sourceText})])}
            subtitleLineCount={6}
            role="checkbox"
            aria-checked={isChecked}
            trailing={<CheckMark isChecked={isChecked} />}
            onPress={() => onChoose(isChecked ? null : entry)}
        />
    );
}
