import range from 'lodash/range';

/** One UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays under 1 MB. Android cannot read a value over about 2 MB. */
export const MAX_CHUNK_LENGTH = 300000;

/**
 * Stores JSON values of any size in a key-value store with AsyncStorage's interface.
 *
 * A value is split into chunks, and `key` holds a manifest that names their slot. A write fills the other slot and
 * replaces the manifest last, so a write that is interrupted at any point leaves the previous value readable.
 */
export function createChunkedStorage(keyValueStore) {
    const lastWritesByKey = new Map();

    async function readManifest(key) {
        return JSON.parse(await keyValueStore.getItem(key));
    }

    async function writeChunks(key, chunks) {
        const previousManifest = await readManifest(key);
        const manifest = {slot: previousManifest?.slot === 'a' ? 'b' : 'a', chunkCount: chunks.length};

        await keyValueStore.setMany(Object.fromEntries(getChunkKeys(key, manifest).map((chunkKey, index) => [chunkKey, chunks[index]])));
        await keyValueStore.setItem(key, JSON.stringify(manifest));
        if (previousManifest) {
            await keyValueStore.removeMany(getChunkKeys(key, previousManifest));
        }
    }

    return {
        /** Resolves with the stored value, or undefined when `key` was never written. */
        async getItem(key) {
            const manifest = await readManifest(key);
            if (!manifest) {
                return undefined;
            }
            const chunks = await Promise.all(getChunkKeys(key, manifest).map((chunkKey) => keyValueStore.getItem(chunkKey)));
            if (chunks.includes(null)) {
                throw new Error(`chunk ${chunks.indexOf(null)} of storage key "${key}" is missing`);
            }
            return JSON.parse(chunks.join(''));
        },

        /** Writes to one key run in call order. */
        setItem(key, value) {
            const chunks = splitIntoChunks(JSON.stringify(value));
            const write = Promise.allSettled([lastWritesByKey.get(key)]).then(() => writeChunks(key, chunks));
            lastWritesByKey.set(key, write);
            return write;
        },
    };
}

function getChunkKeys(key, {slot, chunkCount}) {
    return range(chunkCount).map((index) => `${key}:${slot}:${index}`);
}

function splitIntoChunks(text) {
    const chunks = [];
    let startIndex = 0;
    while (startIndex < text.length) {
        const limitIndex = startIndex + MAX_CHUNK_LENGTH;
        // Half of a surrogate pair does not survive the native store's UTF-8 encoding.
        const endIndex = text.codePointAt(limitIndex - 1) > 0xffff ? limitIndex - 1 : limitIndex;
        chunks.push(text.slice(startIndex, endIndex));
        startIndex = endIndex;
    }
    return chunks;
}
