import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Badge} from 'app/components/Badge';
import {EntryBadge} from 'app/components/EntryBadge';
import {EntryRow} from 'app/components/EntryRow';
import {Span} from 'app/components/Span';
import {selectCatalog} from 'app/store/catalogSlice';
import {selectIsItemMissing} from 'app/store/rosterSelectors';
import {describeItem} from '../describeItem';
import {describeCardProblem, getItemName} from '../describeRoster';

export const ROSTER_ARTWORK_SIZE = 44;

/** The row of one card of a resolved roster. `onPress` receives the entry. Other props go to ListRow. */
export function RosterItemRow({item, format, affiliationId, onPress, ...listRowProps}) {
    const {t} = useTranslation('rosters');
    const catalog = useSelector(selectCatalog);
    const {entry, problem, isAvailable, updatedCardId} = item;
    const isMissing = useSelector((state) => selectIsItemMissing(state, item));

    const subtitle = problem ? (
        <Span font="semiBold" color={isAvailable ? 'warning' : 'error'}>
            {describeCardProblem(problem, format, catalog, t)}
        </Span>
    ) : (
        describeItem({...item, isMissing}, affiliationId, catalog, t)
    );

    return (
        <EntryRow
            entry={entry}
            artworkSize={ROSTER_ARTWORK_SIZE}
            hasOwnedMark={false}
            title={getItemName(item, t)}
            subtitle={subtitle}
            subtitleLineCount={problem ? 4 : undefined}
            badge={updatedCardId ? <Badge label={t('common:entry.updated')} /> : entry.isCustom && <EntryBadge entry={entry} />}
            onPress={isAvailable ? onPress : undefined}
            {...listRowProps}
        />
    );
}
