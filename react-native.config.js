const {existsSync} = require('node:fs');
const path = require('node:path');

const hasIosFirebaseConfig = existsSync(path.join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
    // Crashlytics' build phase uploads debug symbols, and fails the build without a Firebase configuration.
    dependencies: hasIosFirebaseConfig ? {} : {'@react-native-firebase/crashlytics': {platforms: {ios: {scriptPhases: []}}}},
};
