import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError, setUserId} from '@react-native-firebase/crashlytics';
import noop from 'lodash/noop';

/** A build without a Firebase configuration has no Firebase app, and logs errors instead of sending them. */
export function createCrashReporter() {
    if (getApps().length === 0) {
        return {reportError: console.error, setUserId: noop};
    }
    const crashlytics = getCrashlytics();

    return {
        reportError: (error) => recordError(crashlytics, error),
        setUserId: (userId) => setUserId(crashlytics, userId ?? ''),
    };
}
