import {getBaseRevision, getContent, getLatestMutation} from './recordState';

/** Derives the record that screens show from its sync state. Its `content` is null if it is deleted. */
export function createRecord(id, recordState) {
    const {serverRecord} = recordState;
    const mutation = getLatestMutation(recordState);
    return {
        id,
        content: getContent(recordState),
        baseRevision: getBaseRevision(recordState),
        syncState: getSyncState(mutation),
        rejection: mutation?.rejection ?? null,
        updatedAt: (mutation ?? serverRecord).updatedAt,
        visibility: serverRecord?.visibility ?? 'private',
        shareSlug: serverRecord?.shareSlug ?? null,
    };
}

function getSyncState(mutation) {
    if (!mutation) {
        return 'synced';
    }
    return mutation.rejection ? 'conflict' : 'local';
}
