/** An in-memory AsyncStorage. Values pass through UTF-8, as they do on a phone. */
export function createFakeKeyValueStore(valuesByKey = new Map()) {
    return {
        valuesByKey,
        getItem: async (key) => valuesByKey.get(key) ?? null,
        async setItem(key, value) {
            valuesByKey.set(key, Buffer.from(value).toString());
        },
        async removeItem(key) {
            valuesByKey.delete(key);
        },
        async setMany(entries) {
            for (const [key, value] of Object.entries(entries)) {
                await this.setItem(key, value);
            }
        },
        async removeMany(keys) {
            for (const key of keys) {
                await this.removeItem(key);
            }
        },
    };
}
