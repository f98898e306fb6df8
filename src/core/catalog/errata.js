import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import {memoizeByIdentity} from 'core/memoizeByIdentity';
import {getCardEntry} from './cardEntries';

/**
 * @typedef {object} CardChange
 * @property {string} key
 * @property {object} card
 * @property {import('./entries').Entry} entry
 * @property {?object} errata Null when the card was edited without an errata entry.
 */

function createCardChange(catalog, card, errata) {
    return {key: errata ? `errata:${errata.id}` : `card:${card.id}`, card, entry: getCardEntry(catalog, card), errata};
}

const getErrataByCardId = memoizeByIdentity((errata) => new Map(Object.entries(groupBy(errata, 'cardId'))));

function listUnsortedErrata(catalog, cardId) {
    return getErrataByCardId(catalog.errata).get(cardId) ?? [];
}

/** Returns the errata of a card, newest first. */
export function getCardErrata(catalog, cardId) {
    return orderBy(listUnsortedErrata(catalog, cardId), ['date', 'updatedAt'], ['desc', 'desc']);
}

export function hasErrataAfterVersion(catalog, cardId, catalogVersion) {
    return listUnsortedErrata(catalog, cardId).some(({version}) => version > catalogVersion);
}

/** `seenAt` is the `updatedAt` that the card had when the player last opened it. */
export function isErrataUnseen(errata, card, seenAt) {
    return card.updatedAt > seenAt && errata.updatedAt > seenAt;
}

/**
 * Splits the errata of current cards into the unseen ones and the others by date, newest first.
 * An updated card without unseen errata is listed as an unseen change too, so that every "Updated" badge has a row.
 *
 * @param {(cardId: string) => string} getSeenAt
 * @returns {{unseenChanges: CardChange[], dateGroups: {date: string, changes: CardChange[]}[]}}
 */
export function listCardChanges(catalog, getSeenAt) {
    const errataByCardId = getErrataByCardId(catalog.errata);
    const errataChanges = catalog.cards
        .filter((card) => errataByCardId.has(card.id))
        .flatMap((card) => errataByCardId.get(card.id).map((errata) => createCardChange(catalog, card, errata)));
    const sortedChanges = orderBy(errataChanges, 'errata.date', 'desc');
    const [unseenErrataChanges, seenChanges] = partition(sortedChanges, ({card, errata}) => isErrataUnseen(errata, card, getSeenAt(card.id)));

    const listedCards = new Set(unseenErrataChanges.map(({card}) => card));
    const editedCards = catalog.cards.filter((card) => card.updatedAt > getSeenAt(card.id) && !listedCards.has(card));

    return {
        unseenChanges: [...unseenErrataChanges, ...editedCards.map((card) => createCardChange(catalog, card, null))],
        dateGroups: Object.entries(groupBy(seenChanges, 'errata.date')).map(([date, changes]) => ({date, changes})),
    };
}
