import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from 'app/components/Chip';
import {EntryDetailView} from 'app/components/entryDetail/EntryDetailView';
import {SegmentedControl} from 'app/components/SegmentedControl';
import {getRosterTitle} from 'app/screens/rosters/describeRoster';
import {SquadPlanner} from 'app/screens/squad/SquadPlanner';
import {getRosterArt} from 'core/sharing/getRosterArt';
import {RosterCards} from './RosterCards';

const VIEW_NAMES = ['cards', 'squad'];

/** A resolved roster, read-only: its cards below `cardsHeader`, or the squad planner, which stores its selection under `rosterKey`. */
export function RosterView({roster, rosterKey, initialViewName, cardsHeader, onAddCharacters, onOpenAffiliation, onOpenEntry, ...detailViewProps}) {
    const {t} = useTranslation('sharing');
    const [viewName, setViewName] = useState(initialViewName);
    const {affiliation, format} = roster;
    const heroEntry = {name: getRosterTitle(roster, t), threat: null, affiliationIds: affiliation ? [affiliation.id] : [], ...getRosterArt(roster)};
    const viewOptions = VIEW_NAMES.map((value) => ({value, label: t(`viewer.${value}`)}));

    const chips = (
        <>
            {affiliation && <Chip isOnArt label={affiliation.name} onPress={() => onOpenAffiliation(affiliation.id)} />}
            {(format.id !== null || !affiliation) && <Chip isOnArt label={t('rosters:formatName', {name: format.name})} />}
        </>
    );

    return (
        <EntryDetailView entry={heroEntry} chips={chips} {...detailViewProps}>
            <SegmentedControl label={t('viewer.viewSwitch')} options={viewOptions} value={viewName} onChange={setViewName} />
            {viewName === 'cards' && cardsHeader}
            {viewName === 'cards' && <RosterCards roster={roster} onOpenEntry={onOpenEntry} />}
            {viewName === 'squad' && (
                <SquadPlanner
                    roster={roster}
                    rosterKey={rosterKey}
                    onAddCharacters={onAddCharacters}
                    onOpenAffiliation={onOpenAffiliation}
                    onOpenEntry={onOpenEntry}
                />
            )}
        </EntryDetailView>
    );
}
