import xor from 'lodash/xor';
import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectCatalog} from 'app/store/catalogSlice';
import {selectSquadSelection, setSquadSelection} from 'app/store/squadsSlice';
import {planSquad} from 'core/squad/planSquad';
import {getDefaultThreatLimit, listThreatLimits} from 'core/squad/threatLimits';

/** Returns the squad that is stored under `rosterKey`, the limits to choose from, and the functions that change it. */
export function useSquad(roster, rosterKey) {
    const dispatch = useDispatch();
    const catalog = useSelector(selectCatalog);
    const storedSelection = useSelector((state) => selectSquadSelection(state, rosterKey));
    const threatLimits = useMemo(() => listThreatLimits(catalog), [catalog]);
    const selection = storedSelection ?? {rosterKey, entryKeys: [], threatLimit: getDefaultThreatLimit(roster, threatLimits)};
    const updateSelection = (changes) => dispatch(setSquadSelection({...selection, ...changes}));

    return {
        squad: planSquad(roster, selection, catalog),
        threatLimits,
        setThreatLimit: (threatLimit) => updateSelection({threatLimit}),
        setMembers: (entries) => updateSelection({entryKeys: entries.map(({key}) => key)}),
        toggleMember: ({key}) => updateSelection({entryKeys: xor(selection.entryKeys, [key])}),
    };
}
