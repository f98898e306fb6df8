import {i18n} from 'app/i18n/i18n';
import {saveRecord} from 'app/sync/recordThunks';
import {addReference} from 'core/roster/editRoster';
import {createRosterContent, isSameRosterContent, prepareRosterContent} from 'core/roster/rosterContent';
import {rosterSchema} from 'core/roster/rosterSchema';
import {normalizeName} from 'core/sync/normalizeName';
import {ROSTER} from 'core/sync/recordTypes';
import {selectCatalog} from './catalogSlice';
import {discardRosterDraft, selectRosterDraft, selectRosterDraftsById, setRosterDraft} from './rosterDraftsSlice';
import {selectWorkingCopy} from './rosterSelectors';

function isBlankDraft({baseRecord, content}) {
    return baseRecord === null && isSameRosterContent(content, createRosterContent());
}

/** Creates the draft of a new roster from `fields`, and returns its id. */
export const createRosterDraft =
    (fields) =>
    (dispatch, getState, {services}) => {
        const id = services.createId();
        dispatch(setRosterDraft({id, content: createRosterContent({...fields, catalogVersion: selectCatalog(getState()).version}), baseRecord: null}));
        return id;
    };

/** Removes the draft of a new roster if nothing was entered in it. */
export const discardBlankRosterDraft = (rosterId) => (dispatch, getState) => {
    const draft = selectRosterDraft(getState(), rosterId);
    if (draft && isBlankDraft(draft)) {
        dispatch(discardRosterDraft(rosterId));
    }
};

/** Stores `updateContent(content)` as the roster's draft. An edit that restores the saved content leaves no draft. */
export const editRosterDraft = (rosterId, updateContent) => (dispatch, getState) => {
    const workingCopy = selectWorkingCopy(getState(), rosterId);
    const {draft, record} = workingCopy;
    const content = updateContent(workingCopy.content);
    if (record && isSameRosterContent(content, record.content)) {
        dispatch(discardRosterDraft(rosterId));
    } else {
        dispatch(setRosterDraft({id: rosterId, content, baseRecord: draft ? draft.baseRecord : record}));
    }
};

/** Adds a card to the roster's draft, at `index` or else at the end. Returns the refusal of `addReference`, or null. */
export const addToRosterDraft = (rosterId, reference, index) => (dispatch, getState) => {
    const workingCopy = selectWorkingCopy(getState(), rosterId);
    // An Undo toast can outlive its roster.
    if (!workingCopy) {
        return {code: 'roster_deleted'};
    }
    const {content, refusal} = addReference(workingCopy.content, reference, selectCatalog(getState()), index);
    if (!refusal) {
        dispatch(editRosterDraft(rosterId, () => content));
    }
    return refusal;
};

/** Removes the draft that `record` was saved from. A draft that was edited during the save is kept, with `record` as its base. */
export const finishRosterSave = (savedDraft, record) => (dispatch, getState) => {
    const draft = selectRosterDraft(getState(), record.id);
    dispatch(draft && draft !== savedDraft ? setRosterDraft({...draft, baseRecord: record}) : discardRosterDraft(record.id));
};

/** Saves a guest's drafts to the account that they signed in to. One whose name is too long, or whose save fails, stays a draft. */
export const saveGuestRosterDrafts = () => (dispatch, getState) => {
    async function saveDraft(draft) {
        const name = normalizeName(draft.content.name) || i18n.t('rosters:untitled');
        const content = prepareRosterContent({...draft.content, name}, selectCatalog(getState()));
        if (rosterSchema.isValidSync(content)) {
            dispatch(finishRosterSave(draft, await dispatch(saveRecord({recordType: ROSTER, id: draft.id, content}))));
        }
    }

    const drafts = Object.values(selectRosterDraftsById(getState()));
    return Promise.allSettled(drafts.filter((draft) => draft.baseRecord === null && !isBlankDraft(draft)).map(saveDraft));
};
