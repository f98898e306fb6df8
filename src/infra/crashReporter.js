import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError, setUserId} from '@react-native-firebase/crashlytics';
import noop from 'lodash/noop';

/** A build without a Firebase configuration has no Firebase app, and logs errors instead of sending them. */
export function createCrashReporter() {
    if (getApps().length === 0) {
        return {reportError: console.error, setUserId: noop};
    }
    const crashlytics = getCrashlytics();
    const reportError = (error) => recordError(crashlytics, error);

    // Crashlytics tracks the rejections of a Promise polyfill that Hermes does not use. A debug build collects nothing, and keeps LogBox's tracker.
    if (crashlytics.isCrashlyticsCollectionEnabled) {
        global.HermesInternal.enablePromiseRejectionTracker({allRejections: true, onUnhandled: (_rejectionId, error) => reportError(error)});
    }

    return {reportError, setUserId: (userId) => setUserId(crashlytics, userId ?? '')};
}
