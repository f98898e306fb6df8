import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {loadConfig, runBuild} from 'metro';

export const BUNDLE_PATH = path.join(__dirname, '../../build/preview.js');

/** Builds the preview in development mode, so that React's warnings reach the console and fail a test. */
export default async function buildPreviewBundle() {
    await mkdir(path.dirname(BUNDLE_PATH), {recursive: true});
    const config = await loadConfig({config: path.join(__dirname, '../../metro.config.js')});
    await runBuild({...config, reporter: {update() {}}}, {entry: 'dev/index.js', platform: 'web', dev: true, minify: false, out: BUNDLE_PATH});
}
