import {buildCatalog, buildErrata, buildStatCard, PUBLISHED_AT} from 'test/builders/catalog';
import {getCardErrata, listCardChanges} from '../errata';

const EDITED_AT = '2026-06-01T00:00:00.000Z';
const editedCard = buildStatCard({updatedAt: EDITED_AT});
const marchErrata = buildErrata({date: '2026-03-03'});
const mayErrata = buildErrata({date: '2026-05-05'});
const backdatedErrata = buildErrata({date: '2025-12-01', updatedAt: EDITED_AT});

function listChanges(errata, seenAt) {
    return listCardChanges(buildCatalog({cards: [editedCard], errata}), () => seenAt);
}

describe('getCardErrata', () => {
    it('lists the errata of the card, newest first', () => {
        const catalog = buildCatalog({errata: [marchErrata, buildErrata({cardId: 'other'}), mayErrata]});

        expect(getCardErrata(catalog, editedCard.id)).toEqual([mayErrata, marchErrata]);
    });
});

describe('listCardChanges', () => {
    it('treats errata published after the last visit as unseen, whatever its date', () => {
        expect(listChanges([mayErrata, backdatedErrata], PUBLISHED_AT).unseenChanges).toMatchObject([{errata: backdatedErrata}]);
    });

    it('groups seen errata by date, newest first', () => {
        const {dateGroups} = listChanges([marchErrata, backdatedErrata, mayErrata], EDITED_AT);

        expect(dateGroups.map(({date}) => date)).toEqual(['2026-05-05', '2026-03-03', '2025-12-01']);
    });

    it('lists a card that was edited without errata as unseen', () => {
        expect(listChanges([], PUBLISHED_AT).unseenChanges).toMatchObject([{card: editedCard, errata: null}]);
    });

    it('omits the errata of a card that is not in the catalog', () => {
        expect(listChanges([buildErrata({cardId: 'retired'})], EDITED_AT)).toEqual({unseenChanges: [], dateGroups: []});
    });
});
