import {createSelector, createSlice} from '@reduxjs/toolkit';
import {listCardChanges} from 'core/catalog/errata';
import {selectCatalog, selectCatalogSnapshot} from './catalogSlice';

/** Records each opened card's own `updatedAt`, a server timestamp, so a wrong device clock has no effect. */
const lastSeenSlice = createSlice({
    name: 'lastSeen',
    initialState: {seenAtByCardId: {}},
    reducers: {
        markCardsSeen(state, {payload: cards}) {
            for (const {id, updatedAt} of cards) {
                state.seenAtByCardId[id] = updatedAt;
            }
        },
    },
});

export const lastSeenReducer = lastSeenSlice.reducer;
export const {markCardsSeen} = lastSeenSlice.actions;

/** A card that was never opened counts as seen at the first sync, so a fresh install shows no badge. */
export const selectSeenAtGetter = createSelector(
    [(state) => state.lastSeen.seenAtByCardId, (state) => selectCatalogSnapshot(state)?.firstSyncAt],
    (seenAtByCardId, firstSyncAt) => (cardId) => (Object.hasOwn(seenAtByCardId, cardId) ? seenAtByCardId[cardId] : firstSyncAt),
);

export const selectCardSeenAt = (state, cardId) => selectSeenAtGetter(state)(cardId);

export const selectIsCardUpdated = (state, cardId) => selectCatalog(state).cardsById.get(cardId)?.updatedAt > selectCardSeenAt(state, cardId);

export const selectIsEntryUpdated = (state, entry) => entry.cards.some((card) => selectIsCardUpdated(state, card.id));

export const selectCardChanges = createSelector([selectCatalog, selectSeenAtGetter], listCardChanges);
