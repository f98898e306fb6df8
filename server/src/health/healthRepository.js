import {sql} from 'drizzle-orm';

export function createHealthRepository(database) {
    return {
        async checkConnection() {
            await database.execute(sql`select 1`);
        },
    };
}
