import {resolveRoster} from 'core/roster/resolveRoster';
import {buildCatalog} from 'test/builders/catalog';
import {buildRosterContent, buildRosterTables, EXTRACT_IDS, SECURE_IDS} from 'test/builders/roster';
import {getDefaultThreatLimit, listThreatLimits} from '../threatLimits';

const CATALOG = buildCatalog(buildRosterTables());

const buildRoster = (crisisCardIds) => resolveRoster(buildRosterContent({crisisCardIds}), CATALOG, new Map());

describe('listThreatLimits', () => {
    it('lists each limit of the catalog’s crises once, ascending', () => {
        expect(listThreatLimits(CATALOG)).toEqual([17, 18]);
    });

    it('lists 15 to 20 for a catalog without crises', () => {
        expect(listThreatLimits(buildCatalog())).toEqual([15, 16, 17, 18, 19, 20]);
    });
});

describe('getDefaultThreatLimit', () => {
    it('returns the limit of most of the roster’s crises', () => {
        expect(getDefaultThreatLimit(buildRoster([SECURE_IDS[0], SECURE_IDS[1], EXTRACT_IDS[0]]), [17, 18])).toBe(18);
    });

    it('returns the lowest limit for a roster without crises', () => {
        expect(getDefaultThreatLimit(buildRoster([]), [17, 18])).toBe(17);
    });
});
