import {PAGE_SIZE} from '../../src/sharing/listingSearch.js';
import {CUSTOM_CARD, ROSTER} from '../../src/sync/recordTypes.js';
import {getRecords} from './recordRepository.js';

export function createInMemorySharedRosterRepository(accountsById) {
    function listRosters() {
        return [...accountsById.values()].flatMap(({user, data}) =>
            getRecords(data, ROSTER).map((roster) => ({
                ...data.listings.find(({rosterId}) => rosterId === roster.id),
                slug: roster.shareSlug,
                ownerId: user.id,
                ownerDisplayName: user.displayName,
                content: roster.content,
                updatedAt: roster.updatedAt,
            })),
        );
    }

    return {
        async findRosterBySlug(slug) {
            return listRosters().find((roster) => roster.slug === slug);
        },

        async searchListings({termGroups, beforeId}) {
            return listRosters()
                .filter(({listingId, terms}) => terms && listingId < beforeId && termGroups.every((group) => group.some((term) => terms.includes(term))))
                .sort((left, right) => right.listingId - left.listingId)
                .slice(0, PAGE_SIZE + 1);
        },

        async findCustomCards(references) {
            return references.flatMap(({ownerId, ids}) =>
                getRecords(accountsById.get(ownerId).data, CUSTOM_CARD)
                    .filter(({id}) => ids.includes(id))
                    .map((record) => ({...record, ownerId})),
            );
        },
    };
}
