import {assertCapacity, saveRecord} from 'app/sync/recordThunks';
import {prepareRosterContent} from 'core/roster/rosterContent';
import {copySharedRoster} from 'core/sharing/copySharedRoster';
import {CUSTOM_CARD, ROSTER} from 'core/sync/recordTypes';
import {selectCatalog} from './catalogSlice';
import {selectCustomCards} from './recordSelectors';

/** Saves a shared roster and its custom cards to the player's account, and resolves with the roster's record. Past a limit it saves nothing. */
export const saveRosterCopy =
    (sharedRoster) =>
    async (dispatch, getState, {services}) => {
        const state = getState();
        const {content, newCustomCards} = copySharedRoster(sharedRoster, selectCustomCards(state), services.createId);
        assertCapacity(state, ROSTER, 1);
        assertCapacity(state, CUSTOM_CARD, newCustomCards.length);

        const edits = [
            ...newCustomCards.map((customCard) => ({recordType: CUSTOM_CARD, ...customCard})),
            {recordType: ROSTER, id: services.createId(), content: prepareRosterContent(content, selectCatalog(state))},
        ];
        const records = await Promise.all(edits.map((edit) => dispatch(saveRecord(edit))));
        return records.at(-1);
    };
