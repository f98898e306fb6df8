import {buildRosterContent} from 'test/builders/roster';
import {appendNameSuffix, isSameRosterContent, prepareRosterContent} from '../rosterContent';

describe('prepareRosterContent', () => {
    it('puts the name on one line without control characters', () => {
        expect(prepareRosterContent(buildRosterContent({name: ' League\r\nnight\u0000 '}), {version: 1}).name).toBe('League night');
    });

    it('records the catalog version', () => {
        expect(prepareRosterContent(buildRosterContent(), {version: 7}).catalogVersion).toBe(7);
    });
});

describe('isSameRosterContent', () => {
    it('ignores catalogVersion', () => {
        expect(isSameRosterContent(buildRosterContent(), buildRosterContent({catalogVersion: 7}))).toBe(true);
    });
});

describe('appendNameSuffix', () => {
    it('shortens the name by whole code points', () => {
        expect(appendNameSuffix('🔥'.repeat(60), ' (copy)')).toBe(`${'🔥'.repeat(53)} (copy)`);
    });
});
