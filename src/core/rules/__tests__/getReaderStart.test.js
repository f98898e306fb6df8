import {buildParsedDocument} from 'test/builders/rules';
import {getReaderStart} from '../getReaderStart';

const parsedDocument = buildParsedDocument(['## Targets', 'A kiosk.', '## Cover', 'One.', 'Two.', 'A kiosk.'].join('\n\n'));
const savedPosition = {headingSlug: 'cover', indexInSection: 1, offsetInBlock: 20};

it('starts at the saved position when no heading is requested', () => {
    expect(getReaderStart(parsedDocument, {}, savedPosition).position).toEqual({blockIndex: 3, offsetInBlock: 20});
});

it.each([
    ['cover', 2],
    [null, 0],
    ['removed', 0],
])('prefers the requested heading %s to the saved position', (headingSlug, blockIndex) => {
    expect(getReaderStart(parsedDocument, {headingSlug}, savedPosition).position).toEqual({blockIndex, offsetInBlock: 0});
});

it('starts just above the match in the requested section', () => {
    expect(getReaderStart(parsedDocument, {headingSlug: 'cover', queryText: 'kiosk'})).toEqual({
        position: {blockIndex: 4, offsetInBlock: 0},
        queryText: 'kiosk',
    });
});
