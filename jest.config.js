/** Packages that are published as ES modules or as untranspiled React Native source. */
const TRANSFORMED_PACKAGES = [
    '(jest-)?react-native[^/]*',
    '@react-native[^/]*',
    '@react-navigation',
    '@gorhom',
    '@reduxjs/toolkit',
    '@shopify/flash-list',
    'dom(-serializer|elementtype|handler|utils)',
    'entities',
    'htmlparser2',
    'immer',
    'lucide-react-native',
    'react-redux',
    'standard-navigation',
    'uuid',
];

const sharedOptions = {
    transform: {'\\.(js|mjs|ts|tsx)$': 'babel-jest'},
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};

module.exports = {
    testTimeout: 120000,
    projects: [
        {...sharedOptions, displayName: 'core', testMatch: ['<rootDir>/src/core/**/*.test.js']},
        {...sharedOptions, displayName: 'infra', testMatch: ['<rootDir>/src/infra/**/*.test.js']},
        {...sharedOptions, displayName: 'store', testMatch: ['<rootDir>/src/app/{store,sync}/**/*.test.js']},
        {
            ...sharedOptions,
            displayName: 'app',
            preset: '@react-native/jest-preset',
            resolver: 'react-native-reanimated/jest/resolver',
            setupFilesAfterEnv: ['<rootDir>/test/setUpAppTests.js'],
            testMatch: ['<rootDir>/src/app/**/*.test.js'],
            testPathIgnorePatterns: ['<rootDir>/src/app/(store|sync)/'],
            // Metro resolves these packages to their source, where the worklets plugin can compile them.
            moduleNameMapper: {'^(@gorhom/bottom-sheet|react-native-draggable-flatlist)$': '<rootDir>/node_modules/$1/src'},
        },
    ],
};
