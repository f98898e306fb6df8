import {createUnauthorizedError} from '../../src/ApiError.js';
import {getCustomCardIds} from '../../src/sharing/customCardReferences.js';
import {ROSTER} from '../../src/sync/recordTypes.js';

/** Returns an account's records of one type in revision order. They are copies, because response validation serializes dates in place. */
export function getRecords(data, recordType) {
    return (data.records[recordType] ?? []).map((record) => ({...record}));
}

/** Replaces the fields of `data` without mutating their values, so that discarding `data` rolls the transaction back. */
function createOwnerStore(data, allocateListingId) {
    return {
        async allocateRevision(currentTime) {
            data.lastRevision = Math.max(data.lastRevision + 1, currentTime.getTime());
            return data.lastRevision;
        },

        async findRecords(recordType, ids) {
            return getRecords(data, recordType).filter(({id}) => ids.includes(id));
        },

        async countLiveRecords(recordType) {
            return getRecords(data, recordType).filter(({deletedAt}) => deletedAt === null).length;
        },

        async saveRecord(recordType, record) {
            data.records = {...data.records, [recordType]: [...getRecords(data, recordType).filter(({id}) => id !== record.id), {...record}]};
        },

        async findMutationResult(mutationId) {
            return data.mutationResults[mutationId];
        },

        async saveMutationResult(result) {
            data.mutationResults = {...data.mutationResults, [result.mutationId]: result};
        },

        async findPublicRostersWithCustomCard(customCardId) {
            return getRecords(data, ROSTER).filter(({visibility, content}) => visibility === 'public' && getCustomCardIds(content).includes(customCardId));
        },

        async saveListing(rosterId, terms) {
            const listingId = data.listings.find((listing) => listing.rosterId === rosterId)?.listingId ?? allocateListingId();
            await this.deleteListing(rosterId);
            data.listings = [...data.listings, {listingId, rosterId, terms}];
        },

        async deleteListing(rosterId) {
            data.listings = data.listings.filter((listing) => listing.rosterId !== rosterId);
        },

        async deleteReports(rosterId) {
            data.reports = data.reports.filter((report) => report.rosterId !== rosterId);
        },

        /** Only the database console can take a roster down. */
        async isTakenDown() {
            return false;
        },
    };
}

export function createInMemoryRecordRepository(accountsById) {
    let lastListingId = 0;
    let previousTransaction = Promise.resolve();

    async function runTransaction(ownerId, callback) {
        const account = accountsById.get(ownerId);
        if (!account) {
            throw createUnauthorizedError('user is deleted');
        }
        const data = {...account.data};
        const result = await callback(createOwnerStore(data, () => ++lastListingId));
        account.data = data;
        return result;
    }

    return {
        async listChanges({ownerId, recordType, sinceRevision, limit}) {
            return getRecords(accountsById.get(ownerId).data, recordType)
                .filter(({revision}) => revision > sinceRevision)
                .slice(0, limit);
        },

        runOwnerTransaction(ownerId, callback) {
            const transaction = previousTransaction.then(() => runTransaction(ownerId, callback));
            previousTransaction = Promise.allSettled([transaction]);
            return transaction;
        },
    };
}
