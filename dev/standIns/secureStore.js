const STORAGE_KEY = 'preview.tokens';

/** A browser has no keychain. These tokens belong to the development server only. */
export const secureStore = {
    getTokens: async () => JSON.parse(localStorage.getItem(STORAGE_KEY)),
    setTokens: async (tokens) => localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
    clearTokens: async () => localStorage.removeItem(STORAGE_KEY),
};
