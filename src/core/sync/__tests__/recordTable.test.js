import {buildMutation, buildPushResponse, buildRecordState, buildServerRecord} from 'test/builders/userData';
import {applyPushResponse} from '../recordTable';

const SENT_MUTATION = buildMutation({mutationId: 'mutation-1', content: {name: 'Mine', formatId: null}, baseRevision: 1});
const APPLIED_RESPONSE = buildPushResponse({id: 'original', ...SENT_MUTATION});
const CONFLICT_RESPONSE = {
    savedId: 'copy',
    savedRevision: 6,
    record: buildServerRecord({id: 'original', revision: 5, content: {name: 'Theirs'}}),
    conflictCopy: buildServerRecord({id: 'copy', revision: 6, content: {name: 'Mine (conflict copy)', formatId: null}}),
};

function buildTable(pendingMutation = null) {
    return {cursor: 1, statesById: {original: buildRecordState({inFlightMutation: SENT_MUTATION, pendingMutation})}};
}

describe('applyPushResponse', () => {
    it('replaces the in-flight mutation with the saved record', () => {
        const table = buildTable();

        applyPushResponse(table, 'original', APPLIED_RESPONSE);

        expect(table.statesById).toEqual({original: buildRecordState({serverRecord: APPLIED_RESPONSE.record})});
    });

    it("takes the server's content when another device has written since the saved revision", () => {
        const table = buildTable();

        applyPushResponse(table, 'original', {...APPLIED_RESPONSE, record: CONFLICT_RESPONSE.record});

        expect(table.statesById.original.serverRecord.content).toEqual({name: 'Theirs'});
    });

    it('does not advance the cursor', () => {
        const table = buildTable();

        applyPushResponse(table, 'original', APPLIED_RESPONSE);

        expect(table.cursor).toBe(1);
    });

    it('bases a pending edit on the saved revision', () => {
        const table = buildTable(buildMutation({baseRevision: 1}));

        applyPushResponse(table, 'original', APPLIED_RESPONSE);

        expect(table.statesById.original.pendingMutation.baseRevision).toBe(2);
    });

    it('moves a pending edit to the conflict copy when the write lost', () => {
        const table = buildTable(buildMutation({content: {name: 'Mine', formatId: 'event'}}));

        applyPushResponse(table, 'original', CONFLICT_RESPONSE);

        expect(table.statesById.original.pendingMutation).toBeNull();
        expect(table.statesById.copy.pendingMutation).toEqual(buildMutation({content: {name: 'Mine (conflict copy)', formatId: 'event'}, baseRevision: 6}));
    });

    it('renames the conflict copy when the pending edit is a rename', () => {
        const table = buildTable(buildMutation({content: {name: 'Renamed'}}));

        applyPushResponse(table, 'original', CONFLICT_RESPONSE);

        expect(table.statesById.copy.pendingMutation.content.name).toBe('Renamed');
    });

    it('applies a pending deletion to both the original and the conflict copy', () => {
        const table = buildTable(buildMutation({content: null, baseRevision: 1}));

        applyPushResponse(table, 'original', CONFLICT_RESPONSE);

        expect(table.statesById.original.pendingMutation).toEqual(buildMutation({content: null, baseRevision: 1}));
        expect(table.statesById.copy.pendingMutation).toEqual(buildMutation({content: null, baseRevision: 6}));
    });
});
