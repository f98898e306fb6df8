export class RecordLimitError extends Error {
    constructor(recordType, limit) {
        super(`a user may have at most ${limit} records of type ${recordType}`);
        this.name = 'RecordLimitError';
        this.recordType = recordType;
        this.limit = limit;
    }
}
