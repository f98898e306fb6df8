import {randomUUID} from 'node:crypto';
import {truncateCodePoints} from '../../domain/limits.js';
import {ApiError} from '../ApiError.js';
import {RECORD_TYPES} from './recordTypes.js';

const CONFLICT_SUFFIX = ' (conflict copy)';

/** Writes records of one type to an owner's `store`. A `version` is `{content, updatedAt}`; null content is a deletion. */
export function createRecordWriter(store, recordType, currentTime) {
    const {maxCount, maxNameLength, defaultFields} = RECORD_TYPES[recordType];

    async function updateRecord(record, {content, updatedAt}) {
        const revision = await store.allocateRevision(currentTime);
        const deletionFields = content === null ? {...defaultFields, deletedAt: updatedAt} : {deletedAt: null};
        const updatedRecord = {...record, ...deletionFields, revision, contentRevision: revision, content, updatedAt};
        await store.saveRecord(recordType, updatedRecord);
        return updatedRecord;
    }

    async function createRecord(id, version) {
        if (version.content !== null && (await store.countLiveRecords(recordType)) >= maxCount) {
            throw new ApiError(422, 'record_limit_reached', `an account holds at most ${maxCount} records of type ${recordType}`, {limit: maxCount});
        }
        return updateRecord({id, createdAt: version.updatedAt, ...defaultFields}, version);
    }

    function createConflictCopy({content, updatedAt}) {
        const name = truncateCodePoints(content.name, maxNameLength - CONFLICT_SUFFIX.length).trimEnd() + CONFLICT_SUFFIX;
        return createRecord(randomUUID(), {content: {...content, name}, updatedAt});
    }

    return {createRecord, updateRecord, createConflictCopy};
}
