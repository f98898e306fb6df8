import {timestamp} from 'drizzle-orm/pg-core';

export function createTimestampColumn(name) {
    return timestamp(name, {withTimezone: true, precision: 3});
}
