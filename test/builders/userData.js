const TIMESTAMP = '2026-01-01T00:00:00.000Z';

export function buildUser(overrides) {
    return {id: 'user-1', email: 'player@example.com', displayName: 'Skybound', ...overrides};
}

export function buildServerRecord({revision = 1, content = {name: 'Sky patrol'}, ...overrides} = {}) {
    return {
        id: 'record-1',
        revision,
        contentRevision: revision,
        content,
        createdAt: TIMESTAMP,
        updatedAt: TIMESTAMP,
        deletedAt: content === null ? TIMESTAMP : null,
        ...overrides,
    };
}

export function buildMutation(overrides) {
    return {content: {name: 'Edited'}, baseRevision: 1, updatedAt: TIMESTAMP, ...overrides};
}

export function buildRecordState(overrides) {
    return {serverRecord: buildServerRecord(), inFlightMutation: null, pendingMutation: null, ...overrides};
}

/** Returns the response to a write that the server applied without a conflict. */
export function buildPushResponse({id, content, baseRevision}) {
    const record = buildServerRecord({id, content, revision: baseRevision + 1});
    return {savedId: record.id, savedRevision: record.contentRevision, record, conflictCopy: null};
}
