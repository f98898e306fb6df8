import {buildCustomCard} from 'test/builders/customCard';
import {createTestStore} from 'test/createTestStore';
import {setCustomCardDraft} from '../customCardDraftsSlice';
import {selectCustomCardStatus} from '../customCardSelectors';
import {saveGuestCustomCardDrafts} from '../customCardThunks';

async function getStatusAfterSignIn(customCard) {
    const {store} = await createTestStore({account: {}});
    store.dispatch(setCustomCardDraft({...customCard, baseRecord: null}));
    await store.dispatch(saveGuestCustomCardDrafts());
    return selectCustomCardStatus(store.getState(), customCard.id);
}

describe('saveGuestCustomCardDrafts', () => {
    it('saves a valid draft', async () => {
        expect(await getStatusAfterSignIn(buildCustomCard())).toBe('local');
    });

    it('leaves a draft without a name unsaved', async () => {
        expect(await getStatusAfterSignIn(buildCustomCard({name: ''}))).toBe('draft');
    });
});
