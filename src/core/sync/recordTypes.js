import {MAX_CUSTOM_CARD_COUNT, MAX_OWNED_ITEM_COUNT, MAX_ROSTER_COUNT} from 'server/domain/limits';

export const ROSTER = 'roster';
export const CUSTOM_CARD = 'customCard';
export const OWNED_ITEM = 'ownedItem';

/** In sync order: a roster refers to custom cards, so they reach the other side first. */
export const RECORD_TYPES = [CUSTOM_CARD, ROSTER, OWNED_ITEM];

export const RECORD_LIMITS = {[ROSTER]: MAX_ROSTER_COUNT, [CUSTOM_CARD]: MAX_CUSTOM_CARD_COUNT, [OWNED_ITEM]: MAX_OWNED_ITEM_COUNT};
