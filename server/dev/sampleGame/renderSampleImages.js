import {listSampleImages} from './listSampleImages.js';
import {renderImages} from './renderImages.js';

/** Renders the sample game's missing and outdated images. Several processes may share one `outputDirectory`. */
export async function renderSampleImages(outputDirectory) {
    await renderImages(listSampleImages(), outputDirectory);
}
