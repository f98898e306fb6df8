import {eq} from 'drizzle-orm';
import {users} from './schema.js';

export const USER_COLUMNS = {id: users.id, email: users.email, displayName: users.displayName, createdAt: users.createdAt};

export function createUserRepository(database) {
    async function findUserByEmail(email) {
        const [user] = await database.select(USER_COLUMNS).from(users).where(eq(users.email, email));
        return user;
    }

    return {
        findUserByEmail,

        async findOrCreateUser(newUser) {
            const [createdUser] = await database.insert(users).values(newUser).onConflictDoNothing().returning(USER_COLUMNS);
            if (createdUser) {
                return {user: createdUser, isNewUser: true};
            }
            return {user: await findUserByEmail(newUser.email), isNewUser: false};
        },

        async updateDisplayName(userId, displayName) {
            await database.update(users).set({displayName}).where(eq(users.id, userId));
        },

        async deleteUser(userId) {
            await database.delete(users).where(eq(users.id, userId));
        },
    };
}
