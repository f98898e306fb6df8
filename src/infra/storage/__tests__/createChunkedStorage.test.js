import {createFakeKeyValueStore} from 'test/fakes/createFakeKeyValueStore';
import {createChunkedStorage, MAX_CHUNK_LENGTH} from '../createChunkedStorage';

const OLD_VALUE = 'a'.repeat(2 * MAX_CHUNK_LENGTH);
const NEW_VALUE = 'b'.repeat(2 * MAX_CHUNK_LENGTH);

/** Returns a view of `keyValueStore` that fails after `writeCount` writes, as when the app is killed. */
function interruptAfter(keyValueStore, writeCount) {
    let remainingWriteCount = writeCount;
    return {
        ...keyValueStore,
        setItem: (key, value) => (remainingWriteCount-- > 0 ? keyValueStore.setItem(key, value) : Promise.reject(new Error('interrupted'))),
    };
}

describe('createChunkedStorage', () => {
    let keyValueStore;
    let storage;

    beforeEach(() => {
        keyValueStore = createFakeKeyValueStore();
        storage = createChunkedStorage(keyValueStore);
    });

    it('returns undefined for a key that was never written', async () => {
        expect(await storage.getItem('catalog')).toBeUndefined();
    });

    it('keeps every stored value under 1 MB, in three-byte characters too', async () => {
        await storage.setItem('catalog', '嵐'.repeat(1000000));

        const byteCounts = [...keyValueStore.valuesByKey.values()].map((value) => Buffer.byteLength(value));
        expect(Math.max(...byteCounts)).toBeLessThan(1000000);
    });

    it('does not split a surrogate pair between chunks', async () => {
        const value = `${'a'.repeat(MAX_CHUNK_LENGTH - 2)}🎲`;

        await storage.setItem('catalog', value);

        expect(await storage.getItem('catalog')).toBe(value);
    });

    it.each([0, 1, 2, 3])('keeps the previous value when a write stops after %i of its 4 steps', async (writeCount) => {
        await storage.setItem('catalog', OLD_VALUE);

        await expect(createChunkedStorage(interruptAfter(keyValueStore, writeCount)).setItem('catalog', NEW_VALUE)).rejects.toThrow('interrupted');

        expect(await storage.getItem('catalog')).toBe(OLD_VALUE);
    });

    it('applies overlapping writes in call order', async () => {
        await Promise.all([storage.setItem('catalog', OLD_VALUE), storage.setItem('catalog', 'last')]);

        expect(await storage.getItem('catalog')).toBe('last');
    });

    it('removes the chunks of the previous value', async () => {
        await storage.setItem('catalog', OLD_VALUE);
        await storage.setItem('catalog', 'short');

        expect([...keyValueStore.valuesByKey.keys()].sort()).toEqual(['catalog', 'catalog:b:0']);
    });

    it('names a missing chunk', async () => {
        await storage.setItem('catalog', OLD_VALUE);
        await keyValueStore.removeItem('catalog:a:1');

        await expect(storage.getItem('catalog')).rejects.toThrow('chunk 1 of storage key "catalog" is missing');
    });
});
