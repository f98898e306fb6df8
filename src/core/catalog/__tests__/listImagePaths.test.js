import {buildCatalog, buildRulesDoc} from 'test/builders/catalog';
import {listImagePaths} from '../listImagePaths';

const listMarkdownImages = (bodyMarkdown) => listImagePaths(buildCatalog({rulesDocs: [buildRulesDoc({bodyMarkdown})]}));

describe('listImagePaths', () => {
    it('lists the images inside a rules document', () => {
        expect(listMarkdownImages('![Cover](diagrams/cover.jpg) and ![Beam](beam.jpg "A beam")')).toEqual(['diagrams/cover.jpg', 'beam.jpg']);
    });

    it.each([
        ['![Cover](./cover.jpg)', 'cover.jpg'],
        ['![Cover](hard cover.jpg)', 'hard cover.jpg'],
        ['<img src="cover.jpg">', 'cover.jpg'],
    ])('lists the path that the reader requests for %s', (bodyMarkdown, expectedPath) => {
        expect(listMarkdownImages(bodyMarkdown)).toEqual([expectedPath]);
    });

    it('leaves out an image on another host', () => {
        expect(listMarkdownImages('![Cover](https://example.com/cover.jpg)')).toEqual([]);
    });
});
