import {saveRecord} from 'app/sync/recordThunks';
import {pushUserData} from 'app/sync/syncThunks';
import {CUSTOM_CARD, OWNED_ITEM} from 'core/sync/recordTypes';
import {buildOwnedItem} from 'test/builders/collection';
import {buildCustomCard} from 'test/builders/customCard';
import {buildRosterContent} from 'test/builders/roster';
import {createSignedInStore} from 'test/syncHelpers';
import {selectOwnership} from '../collectionSelectors';
import {setCustomCardDraft} from '../customCardDraftsSlice';
import {selectCustomCardRosterNames, selectCustomEntriesById, selectCustomEntriesWithDrafts} from '../customCardSelectors';
import {selectUnsyncedChanges} from '../recordSelectors';
import {selectResolvedRoster} from '../rosterSelectors';

const SAVED_CARD = buildCustomCard();
const EDITED_CARD = buildCustomCard({threat: 9});
const OTHER_CARD = buildCustomCard({name: 'Paper Moth'});

async function createStoreWithCustomCards() {
    const {store} = await createSignedInStore({customCards: [SAVED_CARD, OTHER_CARD]});
    return store;
}

describe('pushing a saved record', () => {
    it.each([
        ['custom entries', selectCustomEntriesById, {recordType: CUSTOM_CARD, ...EDITED_CARD}],
        ['ownership', selectOwnership, {recordType: OWNED_ITEM, ...buildOwnedItem('box', 'box-core-set')}],
    ])('keeps the identity of the %s', async (_description, selectValue, edit) => {
        const {dispatch, getState} = await createStoreWithCustomCards();
        await dispatch(saveRecord(edit));
        const expected = selectValue(getState());

        await dispatch(pushUserData());

        expect(selectUnsyncedChanges(getState())).toEqual([]);
        expect(selectValue(getState())).toBe(expected);
    });
});

describe('saving a custom card', () => {
    it('keeps the identity of the other entries', async () => {
        const {dispatch, getState} = await createStoreWithCustomCards();
        const expected = selectCustomEntriesById(getState()).get(OTHER_CARD.id);

        await dispatch(saveRecord({recordType: CUSTOM_CARD, ...EDITED_CARD}));

        expect(selectCustomEntriesById(getState()).get(OTHER_CARD.id)).toBe(expected);
    });

    it('keeps the identity of a resolved roster without custom cards', async () => {
        const {dispatch, getState} = await createStoreWithCustomCards();
        const content = buildRosterContent();
        const expected = selectResolvedRoster(getState(), content);

        await dispatch(saveRecord({recordType: CUSTOM_CARD, ...EDITED_CARD}));

        expect(selectResolvedRoster(getState(), content)).toBe(expected);
    });

    it('updates a resolved roster that holds the card', async () => {
        const {dispatch, getState} = await createStoreWithCustomCards();
        const content = buildRosterContent({characterRefs: [{id: SAVED_CARD.id, custom: true}]});
        selectResolvedRoster(getState(), content);

        await dispatch(saveRecord({recordType: CUSTOM_CARD, ...EDITED_CARD}));

        expect(selectResolvedRoster(getState(), content).sections.characters[0].entry.threat).toBe(9);
    });
});

describe('editing the draft of a saved custom card', () => {
    it.each([
        ['list of custom cards', selectCustomEntriesWithDrafts],
        ['names of its rosters', (state) => selectCustomCardRosterNames(state, SAVED_CARD.id)],
    ])('keeps the identity of the %s', async (_description, selectValue) => {
        const {dispatch, getState} = await createStoreWithCustomCards();
        const expected = selectValue(getState());

        dispatch(setCustomCardDraft({...EDITED_CARD, baseRecord: SAVED_CARD}));

        expect(selectValue(getState())).toBe(expected);
    });
});
