export const ROSTER = 'roster';
export const CUSTOM_CARD = 'customCard';
export const OWNED_ITEM = 'ownedItem';

/** In sync order: a roster refers to custom cards, so they reach the other side first. */
export const RECORD_TYPES = [CUSTOM_CARD, ROSTER, OWNED_ITEM];
