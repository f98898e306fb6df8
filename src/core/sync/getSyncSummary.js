/** Returns the one condition that a player most needs to know about. */
export function getSyncSummary({isSessionExpired, isOnline, isSyncing, hasFailed, unsyncedCount, rejectedCount}) {
    if (isSessionExpired) {
        return 'expired';
    }
    if (!isOnline) {
        return 'offline';
    }
    if (isSyncing) {
        return 'syncing';
    }
    if (hasFailed) {
        return 'failed';
    }
    if (rejectedCount > 0) {
        return 'rejected';
    }
    return unsyncedCount > 0 ? 'syncing' : 'synced';
}
