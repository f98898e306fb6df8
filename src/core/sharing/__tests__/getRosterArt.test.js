import {resolveRoster} from 'core/roster/resolveRoster';
import {buildAffiliation, buildCatalog, buildStatCard} from 'test/builders/catalog';
import {buildCharacterRefs, buildRosterContent, buildRosterTables} from 'test/builders/roster';
import {getRosterArt} from '../getRosterArt';

const CATALOG = buildCatalog(
    buildRosterTables({
        affiliations: [buildAffiliation({leaderIds: ['stormcaller'], color: '#123456'}), buildAffiliation({name: 'Wildkin', color: '#654321'})],
        cards: [buildStatCard({imagePath: 'stormcaller.jpg'}), buildStatCard({name: 'Kestrel', imagePath: 'kestrel.jpg'}), buildStatCard({name: 'Drone'})],
    }),
);

function getArt(characterIds, affiliationId = 'skywatch') {
    return getRosterArt(resolveRoster(buildRosterContent({affiliationId, characterRefs: buildCharacterRefs(characterIds)}), CATALOG, new Map()));
}

describe('getRosterArt', () => {
    it('prefers the leader of the roster’s affiliation', () => {
        expect(getArt(['kestrel', 'stormcaller']).imagePath).toBe('stormcaller.jpg');
    });

    it('falls back to the first character with an image', () => {
        expect(getArt(['drone', 'kestrel']).imagePath).toBe('kestrel.jpg');
    });

    it('uses the affiliation’s color when no character has an image', () => {
        expect(getArt(['drone'])).toEqual({color: '#123456', imagePath: null});
    });

    it('uses the first character’s color without an image or an affiliation', () => {
        expect(getArt(['old-fang'], null)).toEqual({color: '#654321', imagePath: null});
    });
});
