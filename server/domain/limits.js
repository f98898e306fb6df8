// The limits that the API enforces and the app's forms repeat. Lengths count Unicode code points.

export const MAX_ROSTER_COUNT = 1000;
export const MAX_CUSTOM_CARD_COUNT = 500;
export const MAX_OWNED_ITEM_COUNT = 20000;

export const MAX_EMAIL_LENGTH = 254;
export const SIGN_IN_CODE_LENGTH = 6;
export const MAX_DISPLAY_NAME_LENGTH = 30;

export const MAX_ROSTER_NAME_LENGTH = 60;
/** The length of each id array. It exceeds every format's counts, because an invalid roster must still save. */
export const MAX_ROSTER_LIST_LENGTH = 100;
export const MAX_PASTED_ROSTER_LENGTH = 20000;
export const MAX_SEARCH_QUERY_LENGTH = 100;

export const MAX_QUANTITY = 99;

export const MAX_CUSTOM_CARD_NAME_LENGTH = 40;
export const MAX_CUSTOM_CARD_AFFILIATION_COUNT = 10;
export const THREAT_RANGE = {min: 1, max: 10};
export const HEALTHY_STAMINA_RANGE = {min: 1, max: 30};
/** 0 means that the card has no injured side. */
export const INJURED_STAMINA_RANGE = {min: 0, max: 30};
export const DEFENSE_RANGE = {min: 0, max: 10};
export const SIZE_RANGE = {min: 0, max: 5};

export const MAX_ABILITY_COUNT = 12;
export const MAX_ABILITY_NAME_LENGTH = 100;
export const MAX_ABILITY_TEXT_LENGTH = 1000;
export const MAX_ATTACK_RANGE_LENGTH = 4;
export const ABILITY_COST_RANGE = {min: 0, max: 20};
export const ATTACK_STRENGTH_RANGE = {min: 0, max: 20};

/** `text.length` counts UTF-16 code units, so it counts most emoji twice. */
export function countCodePoints(text) {
    return Array.from(text).length;
}

export function truncateCodePoints(text, maxLength) {
    return Array.from(text).slice(0, maxLength).join('');
}
