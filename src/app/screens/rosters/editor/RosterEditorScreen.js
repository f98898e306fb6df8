import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectWorkingCopy} from 'app/store/rosterSelectors';
import {discardBlankRosterDraft} from 'app/store/rosterThunks';
import {RosterUnavailableScreen} from '../RosterUnavailableScreen';
import {RosterEditor} from './RosterEditor';

export function RosterEditorScreen({rosterId, ...editorProps}) {
    const dispatch = useDispatch();
    const workingCopy = useSelector((state) => selectWorkingCopy(state, rosterId));

    useEffect(() => () => dispatch(discardBlankRosterDraft(rosterId)), [dispatch, rosterId]);

    return workingCopy ? <RosterEditor workingCopy={workingCopy} {...editorProps} /> : <RosterUnavailableScreen onBack={editorProps.onBack} />;
}
