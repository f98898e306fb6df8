import {buildMutation, buildRecordState, buildServerRecord} from 'test/builders/userData';
import {applyEdit, EMPTY_RECORD_STATE, getContent, mergeServerRecord, rejectMutation, startMutation} from '../recordState';

const REJECTION = {code: 'limit_exceeded', message: 'Too many rosters.'};

function buildEdit(overrides) {
    return {content: {name: 'Night watch'}, updatedAt: '2026-02-01T00:00:00.000Z', ...overrides};
}

describe('applyEdit', () => {
    it('bases a new record on revision 0', () => {
        expect(applyEdit(EMPTY_RECORD_STATE, buildEdit()).pendingMutation.baseRevision).toBe(0);
    });

    it('bases an edit on the content revision, which sharing does not change', () => {
        const recordState = buildRecordState({serverRecord: buildServerRecord({revision: 9, contentRevision: 4})});

        expect(applyEdit(recordState, buildEdit()).pendingMutation.baseRevision).toBe(4);
    });

    it('keeps the base of an unsynced edit after a newer revision was pulled', () => {
        const recordState = buildRecordState({serverRecord: buildServerRecord({revision: 5}), pendingMutation: buildMutation({baseRevision: 1})});

        expect(applyEdit(recordState, buildEdit()).pendingMutation.baseRevision).toBe(1);
    });

    it("uses a form's base revision when another device changed the content meanwhile", () => {
        const recordState = buildRecordState({serverRecord: buildServerRecord({revision: 5, content: {name: 'Remote'}})});
        const baseRecord = {content: {name: 'Original'}, baseRevision: 1};

        expect(applyEdit(recordState, buildEdit({baseRecord})).pendingMutation.baseRevision).toBe(1);
    });

    it("uses the current revision when a form's own earlier save was synced meanwhile", () => {
        const recordState = buildRecordState({serverRecord: buildServerRecord({revision: 5, content: {name: 'Mine'}})});
        const baseRecord = {content: {name: 'Mine'}, baseRevision: 0};

        expect(applyEdit(recordState, buildEdit({baseRecord})).pendingMutation.baseRevision).toBe(5);
    });

    it("keeps another device's edit when a form is saved without a change", () => {
        const recordState = buildRecordState({serverRecord: buildServerRecord({revision: 5, content: {name: 'Remote'}})});
        const baseRecord = {content: {name: 'Original'}, baseRevision: 1};

        expect(applyEdit(recordState, buildEdit({content: {name: 'Original'}, baseRecord}))).toBe(recordState);
    });

    it('leaves the in-flight mutation unchanged', () => {
        const inFlightMutation = buildMutation({mutationId: 'mutation-1'});

        expect(applyEdit(buildRecordState({inFlightMutation}), buildEdit()).inFlightMutation).toBe(inFlightMutation);
    });

    it('ignores an edit that changes nothing', () => {
        const recordState = buildRecordState();

        expect(applyEdit(recordState, buildEdit({content: {...recordState.serverRecord.content}}))).toBe(recordState);
    });

    it('retries a rejected mutation when the same content is saved again', () => {
        const recordState = buildRecordState({pendingMutation: buildMutation({rejection: REJECTION})});

        expect(applyEdit(recordState, buildEdit({content: getContent(recordState)})).pendingMutation).toEqual(buildMutation());
    });

    it('drops a record that is deleted before it was ever sent', () => {
        const recordState = applyEdit(EMPTY_RECORD_STATE, buildEdit());

        expect(applyEdit(recordState, buildEdit({content: null}))).toEqual(EMPTY_RECORD_STATE);
    });
});

describe('startMutation', () => {
    it('moves the pending mutation in flight with the mutation id', () => {
        const recordState = startMutation(buildRecordState({pendingMutation: buildMutation()}), 'mutation-1');

        expect(recordState).toEqual(buildRecordState({inFlightMutation: buildMutation({mutationId: 'mutation-1'})}));
    });

    it('does not replace a mutation that is in flight', () => {
        const recordState = buildRecordState({inFlightMutation: buildMutation({mutationId: 'mutation-1'}), pendingMutation: buildMutation()});

        expect(startMutation(recordState, 'mutation-2')).toBe(recordState);
    });
});

describe('rejectMutation', () => {
    it('keeps the content with the reason', () => {
        const recordState = rejectMutation(buildRecordState({inFlightMutation: buildMutation({mutationId: 'mutation-1'})}), REJECTION);

        expect(recordState).toEqual(buildRecordState({pendingMutation: buildMutation({rejection: REJECTION})}));
    });

    it('does not mark a later edit as rejected', () => {
        const pendingMutation = buildMutation({content: {name: 'Later'}});

        expect(rejectMutation(buildRecordState({inFlightMutation: buildMutation(), pendingMutation}), REJECTION).pendingMutation).toBe(pendingMutation);
    });
});

describe('mergeServerRecord', () => {
    it('ignores a lower revision', () => {
        const recordState = buildRecordState({serverRecord: buildServerRecord({revision: 5})});

        expect(mergeServerRecord(recordState, buildServerRecord({revision: 4}))).toBe(recordState);
    });

    it('keeps showing an unsynced edit', () => {
        const recordState = buildRecordState({pendingMutation: buildMutation({content: {name: 'Mine'}})});

        expect(getContent(mergeServerRecord(recordState, buildServerRecord({revision: 2, content: null})))).toEqual({name: 'Mine'});
    });

    it('keeps the identity of equal content', () => {
        const recordState = buildRecordState();

        expect(getContent(mergeServerRecord(recordState, buildServerRecord({revision: 2})))).toBe(getContent(recordState));
    });
});
