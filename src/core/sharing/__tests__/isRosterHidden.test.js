import {buildPublishedRoster, SHARE_SLUG} from 'test/builders/sharing';
import {isRosterHidden} from '../isRosterHidden';

const ROSTER = buildPublishedRoster();
const buildCriteria = (overrides) => ({reportedSlugs: ['other-slug'], hiddenAuthorNames: ['Jade Heron'], ownSlugs: [], ...overrides});

describe('isRosterHidden', () => {
    it('keeps an unreported roster of another author', () => {
        expect(isRosterHidden(ROSTER, buildCriteria())).toBe(false);
    });

    it('hides a reported roster', () => {
        expect(isRosterHidden(ROSTER, buildCriteria({reportedSlugs: [SHARE_SLUG]}))).toBe(true);
    });

    it("hides a hidden author's roster", () => {
        expect(isRosterHidden(ROSTER, buildCriteria({hiddenAuthorNames: ['Nimble Otter']}))).toBe(true);
    });

    it("keeps the player's own roster when a hidden author has the same display name", () => {
        expect(isRosterHidden(ROSTER, buildCriteria({hiddenAuthorNames: ['Nimble Otter'], ownSlugs: [SHARE_SLUG]}))).toBe(false);
    });
});
