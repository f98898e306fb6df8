import {createRequire} from 'node:module';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import express from 'express';

const FONT_FAMILIES = ['barlow', 'barlow-condensed'];

const require = createRequire(import.meta.url);

/** Serves the pages' style sheets, icon and fonts, so that opening a page contacts no third party. */
export function createAssetRouter() {
    const router = express.Router();
    for (const family of FONT_FAMILIES) {
        const fontDirectory = path.dirname(require.resolve(`@fontsource/${family}`));
        router.use(`/fonts/${family}`, express.static(fontDirectory, {maxAge: '30d'}));
    }
    router.use(express.static(fileURLToPath(new URL('assets', import.meta.url))));
    return router;
}
