export const CARD_ROUTES = [];
