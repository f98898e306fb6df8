import {buildCustomCard} from 'test/builders/customCard';
import {buildSharedRoster} from 'test/builders/sharing';
import {copySharedRoster} from '../copySharedRoster';

const CUSTOM_CARD = buildCustomCard();
const createId = () => 'new-id';
const getCharacterIds = ({content}) => content.characterRefs.map(({id}) => id);

describe('copySharedRoster', () => {
    it('keeps the content of a roster without custom cards', () => {
        const sharedRoster = buildSharedRoster();

        expect(copySharedRoster(sharedRoster, [], createId)).toEqual({content: sharedRoster.content, newCustomCards: []});
    });

    it('copies a custom card under a new id and refers to the copy', () => {
        const copy = copySharedRoster(buildSharedRoster({customCards: [CUSTOM_CARD]}), [], createId);

        expect(copy.newCustomCards).toEqual([{id: 'new-id', content: CUSTOM_CARD.content}]);
        expect(getCharacterIds(copy)).toEqual(['stormcaller', 'new-id']);
    });

    it('refers to an identical card that the player already has', () => {
        const copy = copySharedRoster(buildSharedRoster({customCards: [CUSTOM_CARD]}), [{...CUSTOM_CARD, id: 'own-id'}], createId);

        expect(copy.newCustomCards).toEqual([]);
        expect(getCharacterIds(copy)).toEqual(['stormcaller', 'own-id']);
    });

    it('does not substitute a card that only has the same name', () => {
        const copy = copySharedRoster(buildSharedRoster({customCards: [CUSTOM_CARD]}), [buildCustomCard({threat: 9})], createId);

        expect(getCharacterIds(copy)).toEqual(['stormcaller', 'new-id']);
    });

    it('keeps two identical cards distinct', () => {
        const sharedRoster = buildSharedRoster({customCards: [CUSTOM_CARD, {...CUSTOM_CARD, id: 'second-id'}]});

        const copy = copySharedRoster(sharedRoster, [{...CUSTOM_CARD, id: 'own-id'}], createId);

        expect(getCharacterIds(copy)).toEqual(['stormcaller', 'own-id', 'new-id']);
    });

    it('keeps the reference to a custom card that the owner deleted', () => {
        const sharedRoster = buildSharedRoster({content: {characterRefs: [{id: 'deleted-id', custom: true}]}});

        expect(getCharacterIds(copySharedRoster(sharedRoster, [], createId))).toEqual(['deleted-id']);
    });
});
