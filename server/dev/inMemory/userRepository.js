import {randomUUID} from 'node:crypto';

export function createInMemoryUserRepository(accountsById) {
    const findAccount = (email) => [...accountsById.values()].find(({user}) => user.email === email);

    return {
        async findUserByEmail(email) {
            return findAccount(email)?.user;
        },

        async findOrCreateUser(newUser) {
            const account = findAccount(newUser.email);
            if (account) {
                return {user: account.user, isNewUser: false};
            }
            const user = {id: randomUUID(), ...newUser};
            accountsById.set(user.id, {user, data: {lastRevision: 0, records: {}, mutationResults: {}, listings: [], reports: []}});
            return {user, isNewUser: true};
        },

        async updateDisplayName(userId, displayName) {
            accountsById.get(userId).user.displayName = displayName;
        },

        async deleteUser(userId) {
            accountsById.delete(userId);
        },
    };
}
