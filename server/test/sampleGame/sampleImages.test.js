import {mkdtemp, readdir, readFile, rm, stat, utimes} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import {afterEach, beforeEach, describe, expect, it} from 'vitest';
import {drawEmblemArt} from '../../dev/sampleGame/drawEmblemArt.js';
import {listSampleImages} from '../../dev/sampleGame/listSampleImages.js';
import {loadSampleCatalog} from '../../dev/sampleGame/loadSampleCatalog.js';
import {renderImages} from '../../dev/sampleGame/renderImages.js';

const MARKDOWN_IMAGE_SOURCE_PATTERN = /(?<=!\[[^\]]*\]\()[^)]+/g;

function buildImage(overrides) {
    return {imagePath: 'card.jpg', svg: drawEmblemArt({emblem: 'penguin', color: '#2563d9', ...overrides})};
}

async function readMetadata(filePath) {
    return sharp(await readFile(filePath)).metadata();
}

describe('listSampleImages', () => {
    it('lists exactly the images of every card, box set, cheatsheet and rules figure', () => {
        const {cards, boxSets, rulesDocs} = loadSampleCatalog();
        const cheatsheets = rulesDocs.filter(({kind}) => kind === 'cheatsheet');
        const rowPaths = [...cards, ...boxSets, ...cheatsheets].map(({imagePath}) => imagePath);
        const figurePaths = rulesDocs.flatMap(({bodyMarkdown}) => bodyMarkdown.match(MARKDOWN_IMAGE_SOURCE_PATTERN) ?? []);

        const imagePaths = listSampleImages().map(({imagePath}) => imagePath);

        expect(new Set(imagePaths)).toEqual(new Set([...rowPaths, ...figurePaths]));
    });

    it('has no two identical images', () => {
        const images = listSampleImages();

        expect(new Set(images.map(({svg}) => svg)).size).toBe(images.length);
    });
});

describe('drawEmblemArt', () => {
    it('names an unknown emblem in its error', () => {
        expect(() => drawEmblemArt({emblem: 'pengiun', color: '#2563d9'})).toThrow('received "pengiun"');
    });
});

describe('renderImages', () => {
    let outputDirectory;
    let outputPath;

    beforeEach(async () => {
        outputDirectory = await mkdtemp(path.join(tmpdir(), 'rollcall-images-'));
        outputPath = path.join(outputDirectory, 'card.jpg');
    });

    afterEach(() => rm(outputDirectory, {recursive: true}));

    it('writes a square JPEG', async () => {
        await renderImages([buildImage()], outputDirectory);

        expect(await readMetadata(outputPath)).toMatchObject({format: 'jpeg', width: 768, height: 768});
    });

    it('does not rewrite an image that is up to date', async () => {
        await renderImages([buildImage()], outputDirectory);
        await utimes(outputPath, 0, 0);

        await renderImages([buildImage()], outputDirectory);

        expect((await stat(outputPath)).mtimeMs).toBe(0);
    });

    it('rewrites an image whose SVG changed', async () => {
        await renderImages([buildImage()], outputDirectory);
        const previousBytes = await readFile(outputPath);

        await renderImages([buildImage({color: '#c42b2b'})], outputDirectory);

        expect(previousBytes.equals(await readFile(outputPath))).toBe(false);
    });

    it('restores a deleted image', async () => {
        await renderImages([buildImage()], outputDirectory);
        await rm(outputPath);

        await renderImages([buildImage()], outputDirectory);

        expect(await readMetadata(outputPath)).toMatchObject({format: 'jpeg'});
    });

    it('leaves only the image and its hash after concurrent calls', async () => {
        await Promise.all([renderImages([buildImage()], outputDirectory), renderImages([buildImage()], outputDirectory)]);

        expect((await readdir(outputDirectory)).sort()).toEqual(['.card.jpg.sha256', 'card.jpg']);
    });
});
