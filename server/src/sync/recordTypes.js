import {MAX_CUSTOM_CARD_COUNT, MAX_CUSTOM_CARD_NAME_LENGTH, MAX_OWNED_ITEM_COUNT, MAX_ROSTER_COUNT, MAX_ROSTER_NAME_LENGTH} from '../../domain/limits.js';

export const ROSTER = 'roster';
export const CUSTOM_CARD = 'customCard';
export const OWNED_ITEM = 'ownedItem';

export const PRIVATE_ROSTER_FIELDS = {visibility: 'private', shareSlug: null};

/** `defaultFields` are set on a new record and restored on a deleted one. */
export const RECORD_TYPES = {
    [ROSTER]: {
        path: '/rosters',
        maxCount: MAX_ROSTER_COUNT,
        hasConflictCopies: true,
        maxNameLength: MAX_ROSTER_NAME_LENGTH,
        defaultFields: PRIVATE_ROSTER_FIELDS,
    },
    [CUSTOM_CARD]: {path: '/custom-cards', maxCount: MAX_CUSTOM_CARD_COUNT, hasConflictCopies: true, maxNameLength: MAX_CUSTOM_CARD_NAME_LENGTH},
    [OWNED_ITEM]: {path: '/owned', maxCount: MAX_OWNED_ITEM_COUNT, hasConflictCopies: false},
};
