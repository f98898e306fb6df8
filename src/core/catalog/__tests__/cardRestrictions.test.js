import {buildCatalog, buildRosterFormat} from 'test/builders/catalog';
import {getCardRestrictions} from '../cardRestrictions';

describe('getCardRestrictions', () => {
    it('names the formats that ban or restrict the card', () => {
        const rosterFormats = [
            buildRosterFormat({name: 'Event', bannedCardIds: ['card']}),
            buildRosterFormat({name: 'League', restrictedCardIds: ['card']}),
            buildRosterFormat({name: 'Casual', bannedCardIds: ['other']}),
        ];

        expect(getCardRestrictions(buildCatalog({rosterFormats}), 'card')).toEqual({banningFormatNames: ['Event'], restrictingFormatNames: ['League']});
    });
});
