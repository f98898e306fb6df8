export function createInMemorySessionRepository(accountsById) {
    let tokenPairs = [];

    function findTokenPair(field, hash) {
        return tokenPairs.find((pair) => pair[field] === hash && accountsById.has(pair.session.userId));
    }

    return {
        async createSession({userId, expiresAt, tokenPair}) {
            tokenPairs.push({...tokenPair, session: {userId, expiresAt}, generation: 0});
        },

        async findSessionToken(sessionTokenHash) {
            const pair = findTokenPair('sessionTokenHash', sessionTokenHash);
            return pair && {user: accountsById.get(pair.session.userId).user, expiresAt: pair.sessionTokenExpiresAt};
        },

        async rotateTokens({refreshTokenHash, expiresAt, tokenPair, currentTime}) {
            const presentedPair = findTokenPair('refreshTokenHash', refreshTokenHash);
            if (!presentedPair || presentedPair.session.expiresAt <= currentTime) {
                return false;
            }
            const {session, generation} = presentedPair;
            session.expiresAt = expiresAt;
            tokenPairs = tokenPairs.filter((pair) => pair === presentedPair || pair.session !== session || pair.generation > generation);
            tokenPairs.push({...tokenPair, session, generation: generation + 1});
            return true;
        },

        async isUserDeleted(refreshTokenHash) {
            return tokenPairs.some((pair) => pair.refreshTokenHash === refreshTokenHash && !accountsById.has(pair.session.userId));
        },

        async deleteSession(refreshTokenHash) {
            const session = tokenPairs.find((pair) => pair.refreshTokenHash === refreshTokenHash)?.session;
            tokenPairs = tokenPairs.filter((pair) => pair.session !== session);
        },
    };
}
