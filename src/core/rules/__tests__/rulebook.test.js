import {buildRulesDoc} from 'test/builders/catalog';
import {createRulebook, getAdjacentDocuments, getChapterNumber} from '../rulebook';

const movement = buildRulesDoc({title: 'Movement', order: 10});
const cheatsheet = buildRulesDoc({title: 'Symbols', kind: 'cheatsheet', order: 15});
const attacks = buildRulesDoc({title: 'Attacks', order: 20});
const rulebook = createRulebook([attacks, cheatsheet, movement]);

it('numbers chapters by position, and no cheatsheet', () => {
    expect([movement, attacks, cheatsheet].map((rulesDocument) => getChapterNumber(rulebook, rulesDocument))).toEqual([1, 2, null]);
});

it('finds adjacent documents of the same kind only', () => {
    expect(getAdjacentDocuments(rulebook, movement)).toEqual({previousDocument: undefined, nextDocument: attacks});
});
