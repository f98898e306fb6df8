import {buildAbility} from 'test/builders/catalog';
import {buildCustomCard} from 'test/builders/customCard';
import {createTestStore} from 'test/createTestStore';
import {selectCustomCardDraftsById, setCustomCardDraft} from '../customCardDraftsSlice';
import {saveGuestCustomCardDrafts} from '../customCardThunks';
import {selectCustomCard} from '../recordSelectors';

async function signInWithDraft({id, content}) {
    const {store} = await createTestStore({account: {}});
    store.dispatch(setCustomCardDraft({id, content, baseRecord: null}));
    await store.dispatch(saveGuestCustomCardDrafts());
    return {savedContent: selectCustomCard(store.getState(), id)?.content, draftContent: selectCustomCardDraftsById(store.getState())[id]?.content};
}

describe('saveGuestCustomCardDrafts', () => {
    it('moves a valid draft to the account', async () => {
        const customCard = buildCustomCard();

        expect(await signInWithDraft(customCard)).toEqual({savedContent: customCard.content, draftContent: undefined});
    });

    it('saves an unnamed card and ability under default names', async () => {
        const {savedContent} = await signInWithDraft(buildCustomCard({name: '', abilities: [buildAbility({name: ''})]}));

        expect(savedContent).toMatchObject({name: 'Unnamed card', abilities: [{name: 'Unnamed ability'}]});
    });

    it('keeps a draft whose name is too long, without truncating it', async () => {
        const customCard = buildCustomCard({name: 'n'.repeat(41)});

        expect(await signInWithDraft(customCard)).toEqual({savedContent: undefined, draftContent: customCard.content});
    });
});
