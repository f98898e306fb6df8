import sortBy from 'lodash/sortBy';
import {deleteRecord, saveRecord} from 'app/sync/recordThunks';
import {OWNED_ITEM, ROSTER} from 'core/sync/recordTypes';
import {buildRosterContent} from '../builders/roster';
import {createSimulatedDevice} from './createSimulatedDevice';
import {createSimulatedServer} from './createSimulatedServer';

const STEP_DURATION_MS = 1000;

/** Each edit appends a unique id to the roster's tactics, so that a roster's content lists the edits that it descends from. */
export function getEditIds(record) {
    return record.content.tacticCardIds;
}

function pickRoster(device, rosterIndex) {
    const rosters = sortBy(device.getRecords(ROSTER), (roster) => getEditIds(roster).join());
    return rosters[rosterIndex % rosters.length];
}

function saveEdit({device, log}, {roster, baseRecord}) {
    const editId = `edit-${log.editIds.length}`;
    const {id, content} = roster ?? {id: editId, content: buildRosterContent({tacticCardIds: []})};
    log.editIds.push(editId);
    return device.dispatch(saveRecord({recordType: ROSTER, id, baseRecord, content: {...content, tacticCardIds: [...content.tacticCardIds, editId]}}));
}

const STEP_HANDLERS = {
    createRoster: (context) => saveEdit(context, {}),

    editRoster: (context, {rosterIndex}) => saveEdit(context, {roster: pickRoster(context.device, rosterIndex)}),

    /** A sync runs between opening the form and saving it. */
    async editRosterInForm(context, {rosterIndex}) {
        const roster = pickRoster(context.device, rosterIndex);
        if (roster?.syncState === 'synced') {
            await context.device.syncRecords();
            await saveEdit(context, {roster, baseRecord: roster});
        }
    },

    /** One edit is saved while a sync waits for a response, and another after that sync. */
    async editRosterDuringSync(context, step) {
        await context.device.syncRecords(['delayResponse']);
        await STEP_HANDLERS.editRoster(context, step);
        await context.device.releaseResponse();
        await STEP_HANDLERS.editRoster(context, step);
    },

    async deleteRoster({device, log}, {rosterIndex}) {
        const roster = pickRoster(device, rosterIndex);
        if (roster) {
            log.deletedEditIds.push(...getEditIds(roster));
            await device.dispatch(deleteRecord({recordType: ROSTER, id: roster.id}));
        }
    },

    setQuantity({device, log}) {
        log.lastQuantity += 1;
        const content = {itemType: 'card', itemId: 'air-cover', quantity: log.lastQuantity};
        return device.dispatch(saveRecord({recordType: OWNED_ITEM, id: 'card:air-cover', content}));
    },

    syncRecords: ({device}, {outcomes}) => device.syncRecords(outcomes),

    restartApp: ({device}) => device.restartApp(),
};

/**
 * Runs `steps`, each `{type, deviceIndex, ...}`, on one device for each of `clockSkewsMs`. The devices start with one shared
 * roster, and end with two rounds of fault-free syncs. It needs Jest's fake timers.
 */
export async function runSimulation({clockSkewsMs, steps}) {
    const server = await createSimulatedServer();
    const devices = await Promise.all(clockSkewsMs.map(() => createSimulatedDevice(server)));
    const log = {editIds: [], deletedEditIds: [], lastQuantity: 0};
    const syncRound = devices.map((_device, deviceIndex) => ({type: 'syncRecords', deviceIndex}));

    for (const step of [{type: 'createRoster', deviceIndex: 0}, ...syncRound, ...steps, ...syncRound, ...syncRound]) {
        server.advanceTime(STEP_DURATION_MS);
        jest.setSystemTime(server.getTimeMs() + clockSkewsMs[step.deviceIndex]);
        await STEP_HANDLERS[step.type]({device: devices[step.deviceIndex], log}, step);
    }
    jest.clearAllTimers();
    return {server, devices, log};
}
