import {createSlice} from '@reduxjs/toolkit';
import {selectCatalog, selectCatalogSnapshot} from './catalogSlice';

/** Records each opened card's own `updatedAt`, a server timestamp, so a wrong device clock has no effect. */
const lastSeenSlice = createSlice({
    name: 'lastSeen',
    initialState: {seenAtByCardId: {}},
    reducers: {
        markCardSeen(state, {payload: card}) {
            state.seenAtByCardId[card.id] = card.updatedAt;
        },
    },
});

export const lastSeenReducer = lastSeenSlice.reducer;
export const {markCardSeen} = lastSeenSlice.actions;

/** A card that was never opened counts as seen at the first sync, so a fresh install shows no badge. */
export const selectCardSeenAt = (state, cardId) => state.lastSeen.seenAtByCardId[cardId] ?? selectCatalogSnapshot(state)?.firstSyncAt;

export const selectIsCardUpdated = (state, cardId) => selectCatalog(state).cardsById.get(cardId)?.updatedAt > selectCardSeenAt(state, cardId);

export const selectIsEntryUpdated = (state, entry) => entry.cards.some((card) => selectIsCardUpdated(state, card.id));
