/** Returns the one condition that a player most needs to know about. */
export function getSyncSummary({isSessionExpired, isOnline, isSyncing, hasFailed, hasSynced, unsyncedCount, rejectedCount}) {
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
    // Otherwise, any remaining work is about to start.
    return hasSynced && unsyncedCount === 0 ? 'synced' : 'syncing';
}
