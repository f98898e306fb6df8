export function createInMemoryCodeRepository() {
    const codesByEmailHash = new Map();

    return {
        async saveCode(code) {
            codesByEmailHash.set(code.emailHash, {...code, attemptCount: 0, isUsed: false});
        },

        async recordAttempt({emailHash, codeHash, maxAttemptCount, currentTime}) {
            const code = codesByEmailHash.get(emailHash);
            if (!code || code.isUsed || code.expiresAt <= currentTime) {
                return undefined;
            }
            code.isUsed = code.attemptCount < maxAttemptCount && code.codeHash === codeHash;
            code.attemptCount += 1;
            return {attemptCount: code.attemptCount, isAccepted: code.isUsed};
        },
    };
}
