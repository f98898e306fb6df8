import {buildCatalog, buildGlossaryTerm, buildRulesDoc, buildTacticCard} from 'test/builders/catalog';
import {formatRulesLocation, resolveRulesLink, resolveTermRule} from '../resolveRulesLink';

const catalog = buildCatalog({
    cards: [buildTacticCard({name: 'Air Cover'})],
    rulesDocs: [
        buildRulesDoc({title: 'Attacks', bodyMarkdown: '## Cover\n\n## Élan’s {power} Cost'}),
        buildRulesDoc({title: 'Movement', bodyMarkdown: '## Climb'}),
    ],
});

describe('resolveRulesLink', () => {
    it.each([
        ['attacks#cover', {type: 'rules', documentId: 'attacks', headingSlug: 'cover'}],
        ['attacks#elans-power-cost', {type: 'rules', headingText: 'Élan’s power Cost'}],
        ["attacks#%C3%89lan's Power cost", {type: 'rules', headingSlug: 'elans-power-cost'}],
        ['attacks', {type: 'rules', documentId: 'attacks', headingSlug: null}],
        ['#climb', {type: 'rules', documentId: 'movement', headingSlug: 'climb'}],
        ['card:tactic-air-cover', {type: 'card', cardId: 'tactic-air-cover'}],
        ['HTTPS://example.com/FAQ', {type: 'external', url: 'https://example.com/FAQ'}],
    ])('resolves %s', (href, expectedLink) => {
        expect(resolveRulesLink(href, catalog, 'movement')).toMatchObject(expectedLink);
    });

    it.each(['', '#', 'missing', 'attacks#missing', 'card:missing', 'card:', '100%', 'https://'])('rejects the broken link %j', (href) => {
        expect(resolveRulesLink(href, catalog, 'movement')).toBeNull();
    });

    it.each(['http://example.com', 'tel:5550100', 'file:///rules.pdf', 'rollcall://rosters', '//example.com'])('does not leave the app for %s', (href) => {
        expect(resolveRulesLink(href, catalog, 'movement')).toBeNull();
    });
});

describe('resolveTermRule', () => {
    it.each([
        ['attacks#cover', 'Attacks › Cover'],
        ['attacks', 'Attacks'],
        ['attacks#removed', 'Attacks'],
    ])('names %s as %s', (rulesLink, expectedName) => {
        expect(formatRulesLocation(resolveTermRule(buildGlossaryTerm({rulesLink}), catalog))).toBe(expectedName);
    });

    it.each([null, 'missing#cover', 'https://example.com'])('has no rule for %s', (rulesLink) => {
        expect(resolveTermRule(buildGlossaryTerm({rulesLink}), catalog)).toBeNull();
    });
});
