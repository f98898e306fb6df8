import fc from 'fast-check';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import {OWNED_ITEM, ROSTER} from 'core/sync/recordTypes';
import {NETWORK_OUTCOMES} from 'test/syncSimulation/createSimulatedDevice';
import {getEditIds, runSimulation} from 'test/syncSimulation/runSimulation';

const DEVICE_COUNT = 3;
const MAX_CLOCK_SKEW_MS = 24 * 60 * 60 * 1000;
const RUN_OPTIONS = {seed: Number(process.env.SYNC_SEED ?? 1), numRuns: Number(process.env.SYNC_RUN_COUNT ?? 60)};
const STEP_WEIGHTS = {
    editRoster: 6,
    editRosterDuringSync: 2,
    syncRecords: 10,
    setQuantity: 3,
    restartApp: 2,
    editRosterInForm: 2,
    deleteRoster: 2,
    createRoster: 1,
};

const deviceIndexArbitrary = fc.nat(DEVICE_COUNT - 1);
const clockSkewsArbitrary = fc.array(fc.integer({min: -MAX_CLOCK_SKEW_MS, max: MAX_CLOCK_SKEW_MS}), {minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT});
const stepArbitrary = fc.record({
    type: fc.oneof(...Object.entries(STEP_WEIGHTS).map(([type, weight]) => ({arbitrary: fc.constant(type), weight}))),
    deviceIndex: deviceIndexArbitrary,
    rosterIndex: fc.nat(2),
    outcomes: fc.array(fc.constantFrom(...NETWORK_OUTCOMES), {maxLength: 2}),
});

const concurrentStepsArbitrary = fc.array(stepArbitrary, {maxLength: 80, size: 'max'});

/** In each turn, one device syncs, acts with network faults, and syncs again. */
const sequentialStepsArbitrary = fc.array(fc.tuple(deviceIndexArbitrary, fc.array(stepArbitrary, {maxLength: 20, size: 'max'})), {maxLength: 6}).map((turns) =>
    turns.flatMap(([deviceIndex, steps]) => {
        const turnSteps = [{type: 'syncRecords'}, ...steps, {type: 'syncRecords'}];
        return turnSteps.map((step) => ({...step, deviceIndex}));
    }),
);

function assertProperty(stepsArbitrary, checkResult) {
    const scenarioArbitrary = fc.record({clockSkewsMs: clockSkewsArbitrary, steps: stepsArbitrary});
    return fc.assert(
        fc.asyncProperty(scenarioArbitrary, async (scenario) => checkResult(await runSimulation(scenario))),
        RUN_OPTIONS,
    );
}

function getContentsById(records) {
    return Object.fromEntries(records.map((record) => [record.id, record.content]));
}

async function expectConvergence({server, devices}) {
    const expectedContents = getContentsById([...(await server.listLiveRecords(ROSTER)), ...(await server.listLiveRecords(OWNED_ITEM))]);
    for (const device of devices) {
        const records = [...device.getRecords(ROSTER), ...device.getRecords(OWNED_ITEM)];
        expect(getContentsById(records)).toEqual(expectedContents);
        expect(records.filter((record) => record.syncState !== 'synced')).toEqual([]);
    }
}

/** An edit may disappear only with a roster that a player saw it in and deleted. */
async function expectNoLostEdit({server, log}) {
    const keptEditIds = (await server.listLiveRecords(ROSTER)).flatMap(getEditIds);
    expect(difference(log.editIds, keptEditIds, log.deletedEditIds)).toEqual([]);

    const [ownedItem] = await server.listLiveRecords(OWNED_ITEM);
    expect(ownedItem?.content.quantity ?? 0).toBe(log.lastQuantity);
}

function expectNoDuplicateCopy({server}) {
    const histories = server.getConflicts().map(({conflictCopy}) => getEditIds(conflictCopy).join());
    expect(histories).toEqual(uniq(histories));
}

/** A copy is spurious if either version already held every edit of the other. */
function expectNoSpuriousCopy({server}) {
    for (const {record, conflictCopy} of server.getConflicts().filter((conflict) => conflict.record.content !== null)) {
        expect(difference(getEditIds(record), getEditIds(conflictCopy))).not.toEqual([]);
        expect(difference(getEditIds(conflictCopy), getEditIds(record))).not.toEqual([]);
    }
}

describe('three devices with lost requests, lost responses, skewed clocks and restarts', () => {
    beforeAll(() => jest.useFakeTimers());

    it('converge without losing an edit', () =>
        assertProperty(concurrentStepsArbitrary, async (result) => {
            await expectConvergence(result);
            await expectNoLostEdit(result);
        }));

    it('make one conflict copy for each real conflict', () =>
        assertProperty(concurrentStepsArbitrary, (result) => {
            expectNoDuplicateCopy(result);
            expectNoSpuriousCopy(result);
        }));

    it('make no conflict copy when they edit in turn', () =>
        assertProperty(sequentialStepsArbitrary, ({server}) => {
            expect(server.getConflicts()).toEqual([]);
        }));
});
