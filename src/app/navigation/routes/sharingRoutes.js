export const SHARING_ROUTES = [];
