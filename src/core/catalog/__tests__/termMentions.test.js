import fc from 'fast-check';
import {createGlossaryIndex} from 'core/cardText/glossaryLinks';
import {buildAbility, buildCatalog, buildCrisisCard, buildGlossaryTerm, buildSide, buildStatCard, buildTacticCard} from 'test/builders/catalog';
import {findCardsMentioningTerm, findMentionSourceNames} from '../termMentions';

const powerTerm = buildGlossaryTerm({term: 'Power', aliases: ['Empowered']});
const glossaryTerms = [powerTerm, buildGlossaryTerm({term: 'Power Phase'})];
const glossaryIndex = createGlossaryIndex(glossaryTerms);

function findMentioningNames(cards) {
    return findCardsMentioningTerm(buildCatalog({cards, glossaryTerms}), glossaryIndex, powerTerm).map(({name}) => name);
}

describe('findCardsMentioningTerm', () => {
    it.each([
        ['text', buildTacticCard({text: 'Gain **power**.'})],
        ['alias', buildTacticCard({text: 'It is Empowered.'})],
        ['symbol', buildTacticCard({text: 'Gain 1 {power}.'})],
        ['scoring', buildCrisisCard({stats: {setup: '', scoring: 'Score your Power.'}})],
        ['ability', buildStatCard({abilities: [buildAbility({text: 'Lose Power.'})]})],
        ['keyword', buildStatCard({sides: [buildSide({keywords: ['Power [2]']})]})],
    ])('finds a card by its %s', (_source, card) => {
        expect(findMentioningNames([card])).toEqual([card.name]);
    });

    it.each(['Use a superpower.', 'In the Power Phase.'])('skips a card that only says %p', (text) => {
        expect(findMentioningNames([buildTacticCard({text})])).toEqual([]);
    });

    it('lists a card exactly when one of its abilities is named as a source', () => {
        const textPart = fc.constantFrom('Power', ' power ', ' Phase', ' **Power** ', '{power}', 'super', ' Empowered', ', ', '\n');

        fc.assert(
            fc.property(fc.array(textPart, {maxLength: 5}), (textParts) => {
                const card = buildStatCard({abilities: [buildAbility({text: textParts.join('')})]});

                expect(findMentioningNames([card])).toHaveLength(findMentionSourceNames(card, glossaryIndex, powerTerm).length);
            }),
        );
    });
});

describe('findMentionSourceNames', () => {
    it('names each ability that mentions the term once', () => {
        const abilities = [buildAbility({text: 'Power', side: 'healthy'}), buildAbility({text: 'Power', side: 'injured'}), buildAbility({name: 'Gust'})];

        expect(findMentionSourceNames(buildStatCard({abilities}), glossaryIndex, powerTerm)).toEqual(['Tailwind']);
    });
});
