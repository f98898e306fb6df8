/** Builds the release bundle of each platform, compiles it to Hermes bytecode, and fails if it contains development code. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/release';
const FORBIDDEN_MODULE_PATTERN = /^((server\/)?(dev|test|e2e|bench)|node_modules\/react-native-web)\//;
const HERMESC_PATHS = {darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe'};

function buildBundle(platform, bundlePath) {
    const options = ['--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js'];
    const outputs = ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`];
    execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...options, ...outputs], {stdio: ['ignore', 'ignore', 'inherit']});
}

function findForbiddenModules(bundlePath) {
    const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    return sources.map((source) => path.relative('.', source).replaceAll(path.sep, '/')).filter((modulePath) => FORBIDDEN_MODULE_PATTERN.test(modulePath));
}

function compileBytecode(bundlePath, bytecodePath) {
    const compilerPath = path.join('node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]);
    execFileSync(compilerPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {stdio: 'inherit'});
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

for (const platform of ['android', 'ios']) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
    const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

    buildBundle(platform, bundlePath);
    const forbiddenModules = findForbiddenModules(bundlePath);
    if (forbiddenModules.length > 0) {
        throw new Error(`the ${platform} release bundle contains development modules:\n${forbiddenModules.join('\n')}`);
    }
    compileBytecode(bundlePath, bytecodePath);
    console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of Hermes bytecode`);
}
