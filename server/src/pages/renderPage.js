import {fileURLToPath} from 'node:url';
import {Eta} from 'eta';

const templates = new Eta({views: fileURLToPath(new URL('.', import.meta.url)), cache: true});

/** `templatePath` is relative to this directory, without the extension. */
export function renderPage(templatePath, view) {
    return templates.render(templatePath, view);
}
