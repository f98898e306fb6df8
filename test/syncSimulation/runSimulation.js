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

    /** Submits the device's open form, if it has one. */
    editRoster(context, {rosterIndex}) {
        const baseRecord = context.formsByDevice.get(context.device);
        context.formsByDevice.delete(context.device);
        return saveEdit(context, {roster: baseRecord ?? pickRoster(context.device, rosterIndex), baseRecord});
    },

    openForm({device, formsByDevice}, {rosterIndex}) {
        const roster = pickRoster(device, rosterIndex);
        if (roster?.syncState === 'synced') {
            formsByDevice.set(device, roster);
        }
    },

    async deleteRoster({device, formsByDevice, log}, {rosterIndex}) {
        const roster = pickRoster(device, rosterIndex);
        formsByDevice.delete(device);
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
    const formsByDevice = new Map();
    const syncRound = devices.map((_device, deviceIndex) => ({type: 'syncRecords', deviceIndex}));

    for (const step of [{type: 'createRoster', deviceIndex: 0}, ...syncRound, ...steps, ...syncRound, ...syncRound]) {
        server.advanceTime(STEP_DURATION_MS);
        jest.setSystemTime(server.getTimeMs() + clockSkewsMs[step.deviceIndex]);
        await STEP_HANDLERS[step.type]({device: devices[step.deviceIndex], formsByDevice, log}, step);
    }
    jest.clearAllTimers();
    return {server, devices, log};
}
