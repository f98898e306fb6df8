import {filterEntries} from 'core/browse/filters';
import {searchEntries} from 'core/search/searchEntries';
import {findCardStatsProblems} from 'server/domain/cardStats';
import {buildAbility, buildAffiliation, buildCatalog} from 'test/builders/catalog';
import {buildCustomCard} from 'test/builders/customCard';
import {createCustomEntry} from '../customEntries';
import {convertToStatCard} from '../statCard';

const catalog = buildCatalog({affiliations: [buildAffiliation({color: '#123456'})]});

describe('convertToStatCard', () => {
    it('returns the shape of a catalog stat card', () => {
        expect(findCardStatsProblems(convertToStatCard(buildCustomCard({abilities: [buildAbility()]})))).toEqual([]);
    });

    it('gives each side its own stamina', () => {
        const {sides} = convertToStatCard(buildCustomCard({healthyStamina: 7, injuredStamina: 4})).stats;

        expect(sides).toMatchObject([
            {side: 'healthy', stamina: 7},
            {side: 'injured', stamina: 4},
        ]);
    });

    it('omits the injured side when injuredStamina is 0', () => {
        expect(convertToStatCard(buildCustomCard({injuredStamina: 0})).stats.sides).toMatchObject([{side: 'healthy'}]);
    });

    it('shows attackDefense as the mystic defense', () => {
        const [side] = convertToStatCard(buildCustomCard({physicalDefense: 1, energyDefense: 2, attackDefense: 6})).stats.sides;

        expect(side).toMatchObject({physicalDefense: 1, energyDefense: 2, mysticDefense: 6});
    });
});

describe('createCustomEntry', () => {
    it('takes the color of the first affiliation that the catalog still has', () => {
        const entry = createCustomEntry(buildCustomCard({affiliationIds: ['removed', 'skywatch']}), catalog);

        expect(entry).toMatchObject({affiliationIds: ['skywatch'], color: '#123456'});
    });

    it('is found by the name of an ability', () => {
        const entry = createCustomEntry(buildCustomCard({abilities: [buildAbility({name: 'Scrap Bite'})]}), catalog);

        expect(searchEntries([entry], 'scrap')).toEqual([entry]);
    });

    it('passes the filters that its threat and affiliation match', () => {
        const entry = createCustomEntry(buildCustomCard({threat: 6, affiliationIds: ['skywatch']}), catalog);
        const filters = [
            {facet: 'threat', value: 6},
            {facet: 'affiliation', value: 'skywatch'},
        ];

        expect(filterEntries([entry], filters)).toEqual([entry]);
    });
});
