const js = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

const DEVELOPMENT_IMPORTS = {regex: '^(\\.\\./)*(server/)?(dev|test|e2e|bench)/', message: 'Release code must not import development or test code.'};
const SERVER_IMPORTS = {regex: '^server/(?!domain/)', message: 'The app may import server/domain only.'};
const APP_IMPORTS = {regex: '^(\\.\\./)*app/', message: 'core and infra must not import the app layer.'};
const INFRA_IMPORTS = {regex: '^(\\.\\./)*infra/', message: 'Adapters are passed to App in the services object.'};
const REACT_IMPORTS = {regex: '^@?react', message: 'core is pure JavaScript.'};
const NAVIGATION_IMPORTS = {regex: '^@react-navigation/', message: 'Only src/app/navigation imports React Navigation.'};
const BARREL_IMPORTS = {regex: '^(lodash|date-fns|lucide-react-native)$', message: 'Import the single module: Metro does not tree-shake.'};
const FLASH_LIST_IMPORTS = {regex: '^@shopify/flash-list$', importNames: ['FlashList'], message: 'Use RecyclerList.'};

const HERMES_MESSAGE = 'Hermes does not implement this API.';

function restrictImports(directory, patterns) {
    return {files: [`${directory}/**/*.js`], ignores: ['**/__tests__/**'], rules: {'no-restricted-imports': ['error', {patterns}]}};
}

function restrictLayerImports(directory, patterns) {
    return restrictImports(directory, [DEVELOPMENT_IMPORTS, SERVER_IMPORTS, BARREL_IMPORTS, ...patterns]);
}

module.exports = [
    {ignores: ['android/', 'ios/', 'build/', 'coverage/', 'test-results/', 'src/infra/api/schema.d.ts']},
    js.configs.recommended,
    ...reactNativeConfig,
    {
        languageOptions: {globals: globals.es2023},
        rules: {
            curly: 'error',
            'no-nested-ternary': 'error',
            'no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
            'prefer-const': 'error',
        },
    },
    {
        // Without a type checker, these rules are what catches an import of a missing file or export.
        plugins: {import: importPlugin},
        settings: {
            'import/resolver': {node: {paths: ['src', '.'], extensions: ['.js', '.mjs']}},
            'import/internal-regex': '^(app|core|infra|server|test)/',
            'import/ignore': ['node_modules'],
        },
        rules: {
            'import/named': 'error',
            'import/order': ['error', {groups: ['builtin', 'external', 'internal', 'parent', 'sibling'], alphabetize: {order: 'asc', caseInsensitive: true}}],
            'import/no-duplicates': 'error',
            'import/no-unresolved': ['error', {ignore: ['^(?!\\.|(app|core|infra|server|test)/)']}],
        },
    },
    {files: ['*.js', '**/*.mjs', '{bench,e2e,server,test}/**/*.js', '**/__tests__/**/*.js'], languageOptions: {globals: globals.node}},
    {files: ['test/**/*.js'], languageOptions: {globals: globals.jest}},
    {files: ['{dev,e2e}/**/*.js'], languageOptions: {globals: globals.browser}},
    {
        files: ['{src,server/domain}/**/*.js'],
        ignores: ['**/__tests__/**'],
        rules: {
            'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator', 'structuredClone', 'Iterator'],
            'no-restricted-properties': [
                'error',
                {property: 'toSorted', message: HERMES_MESSAGE},
                {object: 'Object', property: 'groupBy', message: HERMES_MESSAGE},
                {object: 'Map', property: 'groupBy', message: HERMES_MESSAGE},
                {object: 'AbortSignal', property: 'timeout', message: HERMES_MESSAGE},
            ],
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
                    message: 'Hermes does not implement iterator helpers. Spread the iterator into an array first.',
                },
            ],
        },
    },
    restrictLayerImports('src/core', [APP_IMPORTS, INFRA_IMPORTS, REACT_IMPORTS]),
    restrictLayerImports('src/infra', [APP_IMPORTS]),
    restrictLayerImports('src/app', [INFRA_IMPORTS, NAVIGATION_IMPORTS]),
    restrictLayerImports('src/app/screens', [INFRA_IMPORTS, NAVIGATION_IMPORTS, FLASH_LIST_IMPORTS]),
    restrictLayerImports('src/app/navigation', [INFRA_IMPORTS]),
    restrictImports('server/src', [DEVELOPMENT_IMPORTS]),
    restrictImports('server/domain', [{regex: '^(?!\\./)', message: 'server/domain has no dependencies, because the app imports it too.'}]),
];
