export function createFakeSecureStore(initialTokens = null) {
    let storedTokens = initialTokens;

    return {
        getTokens: async () => storedTokens,
        async setTokens(tokens) {
            storedTokens = tokens;
        },
        async clearTokens() {
            storedTokens = null;
        },
    };
}
