import {createHash, randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const JPEG_OPTIONS = {quality: 80};

/** Renames a unique temporary file over `filePath`, so that concurrent processes never read a partial file. */
async function writeFileAtomically(filePath, content) {
    const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
    await writeFile(temporaryPath, content);
    await rename(temporaryPath, filePath);
}

async function renderImageIfStale({imagePath, svg}, outputDirectory) {
    const outputPath = path.join(outputDirectory, imagePath);
    const hashPath = path.join(outputDirectory, `.${imagePath}.sha256`);
    const sourceHash = createHash('sha256').update(svg).update(JSON.stringify(JPEG_OPTIONS)).digest('hex');

    if (existsSync(outputPath) && existsSync(hashPath) && (await readFile(hashPath, 'utf8')) === sourceHash) {
        return;
    }
    await writeFileAtomically(outputPath, await sharp(Buffer.from(svg)).jpeg(JPEG_OPTIONS).toBuffer());
    await writeFileAtomically(hashPath, sourceHash);
}

/** Writes each `{imagePath, svg}` to `outputDirectory` as a JPEG, unless the file there came from the same SVG. */
export async function renderImages(images, outputDirectory) {
    await mkdir(outputDirectory, {recursive: true});
    await Promise.all(images.map((image) => renderImageIfStale(image, outputDirectory)));
}
