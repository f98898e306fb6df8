import {ROSTER} from 'core/sync/recordTypes';
import {buildRosterContent} from 'test/builders/roster';
import {createSimulatedDevice} from 'test/syncSimulation/createSimulatedDevice';
import {createSimulatedServer} from 'test/syncSimulation/createSimulatedServer';
import {deleteRecord, saveRecord} from '../recordThunks';

describe("two devices on the server's sync service", () => {
    let server;
    let phone;
    let tablet;

    function saveRoster(device, overrides) {
        server.advanceTime(60000);
        jest.setSystemTime(server.getTimeMs());
        return device.dispatch(saveRecord({recordType: ROSTER, id: 'roster-1', content: buildRosterContent(overrides)}));
    }

    async function syncInOrder(...devices) {
        for (const device of devices) {
            await device.syncRecords();
        }
    }

    function getRosterNames(device) {
        return device.getRecords(ROSTER).map((roster) => roster.content.name);
    }

    beforeEach(async () => {
        jest.useFakeTimers();
        server = await createSimulatedServer();
        phone = await createSimulatedDevice(server);
        tablet = await createSimulatedDevice(server);
        await saveRoster(phone, {name: 'Original'});
        await syncInOrder(phone, tablet);
    });

    it('make no conflict when they edit in turn', async () => {
        await saveRoster(tablet, {name: 'From the tablet'});
        await syncInOrder(tablet, phone);
        await saveRoster(phone, {name: 'From the phone'});
        await syncInOrder(phone, tablet);

        expect(getRosterNames(tablet)).toEqual(['From the phone']);
    });

    it('keep the earlier of two concurrent edits as the conflict copy, although it syncs last', async () => {
        await saveRoster(tablet, {name: 'Earlier'});
        await saveRoster(phone, {name: 'Later'});

        await syncInOrder(phone, tablet);

        expect(getRosterNames(tablet)).toEqual(['Later', 'Earlier (conflict copy)']);
    });

    it('continue a losing edit in its conflict copy', async () => {
        await saveRoster(tablet, {name: 'Earlier'});
        await tablet.syncRecords(['loseRequest']);
        await saveRoster(phone, {name: 'Later'});
        await saveRoster(tablet, {name: 'Earlier', formatId: 'event'});

        await syncInOrder(phone, tablet);

        expect(tablet.getRecords(ROSTER)).toMatchObject([{content: {name: 'Earlier (conflict copy)', formatId: 'event'}}, {content: {name: 'Later'}}]);
    });

    it('keep an edit of a deleted roster as a conflict copy', async () => {
        await phone.dispatch(deleteRecord({recordType: ROSTER, id: 'roster-1'}));
        await saveRoster(tablet, {name: 'Edited'});

        await syncInOrder(phone, tablet);

        expect(getRosterNames(tablet)).toEqual(['Edited (conflict copy)']);
    });

    it('deliver a whole roster to a device whose catalog lacks its cards', async () => {
        const unknownCards = {characterRefs: [{id: 'new-character', custom: false}], tacticCardIds: ['new-tactic'], crisisCardIds: ['new-crisis']};
        await saveRoster(phone, unknownCards);

        await syncInOrder(phone, tablet);

        expect(tablet.getRecords(ROSTER)[0].content).toEqual(buildRosterContent(unknownCards));
    });
});
