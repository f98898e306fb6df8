/** Packages that are published as ES modules or as untranspiled React Native source. */
const TRANSFORMED_PACKAGES = [
    '(jest-)?react-native[^/]*',
    '@react-native[^/]*',
    '@react-navigation',
    '@d11',
    '@gorhom',
    '@reduxjs/toolkit',
    '@sayem314',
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

const reactNativeOptions = {
    ...sharedOptions,
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver',
    // Metro resolves these packages to their source, where the worklets plugin can compile them.
    moduleNameMapper: {'^(@gorhom/bottom-sheet|react-native-draggable-flatlist)$': '<rootDir>/node_modules/$1/src'},
};

/** These tests run once for each platform, on its own JavaScript and React Native's polyfills, above fake native modules. */
const PHONE_TEST_PATTERN = '\\.phone\\.test\\.js$';

function createPhoneProject(platform) {
    return {
        ...reactNativeOptions,
        displayName: platform,
        haste: {defaultPlatform: platform, platforms: [platform, 'native']},
        setupFilesAfterEnv: ['<rootDir>/test/phone/setUpPhoneTests.js'],
        testRegex: PHONE_TEST_PATTERN,
    };
}

module.exports = {
    testTimeout: 120000,
    projects: [
        {...sharedOptions, displayName: 'core', testMatch: ['<rootDir>/src/core/**/*.test.js']},
        {...sharedOptions, displayName: 'infra', testMatch: ['<rootDir>/src/infra/**/*.test.js'], testPathIgnorePatterns: [PHONE_TEST_PATTERN]},
        {...sharedOptions, displayName: 'store', testMatch: ['<rootDir>/src/app/{store,sync}/**/*.test.js']},
        {
            ...reactNativeOptions,
            displayName: 'app',
            setupFilesAfterEnv: ['<rootDir>/test/setUpAppTests.js'],
            testMatch: ['<rootDir>/src/app/**/*.test.js'],
            testPathIgnorePatterns: ['<rootDir>/src/app/(store|sync)/', PHONE_TEST_PATTERN],
        },
        createPhoneProject('android'),
        createPhoneProject('ios'),
    ],
};
