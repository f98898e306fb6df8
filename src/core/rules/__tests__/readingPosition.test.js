import {buildParsedDocument} from 'test/builders/rules';
import {createReadingPosition, resolveReadingPosition} from '../readingPosition';

const COVER_SECTION = '## Cover\n\nFirst.\n\nSecond.';
const position = createReadingPosition(buildParsedDocument(COVER_SECTION), {blockIndex: 2, offsetInBlock: 40});

it('follows its section when text is added above', () => {
    expect(resolveReadingPosition(buildParsedDocument(`Intro.\n\n${COVER_SECTION}`), position)).toEqual({blockIndex: 3, offsetInBlock: 40});
});

it('falls back to the heading when its block was removed', () => {
    expect(resolveReadingPosition(buildParsedDocument('Intro.\n\n## Cover\n\n## Damage\n\nText.'), position)).toEqual({blockIndex: 1, offsetInBlock: 0});
});

it('falls back to the start when its heading was removed', () => {
    expect(resolveReadingPosition(buildParsedDocument('One.\n\nTwo.\n\nThree.'), position)).toEqual({blockIndex: 0, offsetInBlock: 0});
});
