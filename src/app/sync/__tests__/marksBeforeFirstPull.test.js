import range from 'lodash/range';
import {OWNED_ITEM} from 'core/sync/recordTypes';
import {buildOwnedItem} from 'test/builders/collection';
import {createSimulatedDevice} from 'test/syncSimulation/createSimulatedDevice';
import {createSimulatedServer} from 'test/syncSimulation/createSimulatedServer';
import {saveRecord} from '../recordThunks';
import {pushUserData} from '../syncThunks';

const SERVER_PAGE_SIZE = 200;

describe('a mark made before the first pull', () => {
    let server;
    let oldPhone;
    let newPhone;

    function markCard(device, quantity, cardId = 'air-cover') {
        jest.setSystemTime(server.advanceTime(60000));
        return device.dispatch(saveRecord({recordType: OWNED_ITEM, ...buildOwnedItem('card', cardId, quantity)}));
    }

    async function getServerQuantity(cardId = 'air-cover') {
        const records = await server.listLiveRecords(OWNED_ITEM);
        return records.find(({content}) => content.itemId === cardId).content.quantity;
    }

    beforeEach(async () => {
        jest.useFakeTimers();
        server = await createSimulatedServer();
        oldPhone = await createSimulatedDevice(server);
        newPhone = await createSimulatedDevice(server);
        await markCard(oldPhone, 3);
        await oldPhone.syncRecords();
    });

    it("keeps the account's higher quantity", async () => {
        await markCard(newPhone, 1);

        await newPhone.syncRecords();

        expect(newPhone.getRecords(OWNED_ITEM)).toMatchObject([{content: {quantity: 3}, syncState: 'synced'}]);
    });

    it("raises the account's lower quantity", async () => {
        await markCard(newPhone, 4);

        await newPhone.syncRecords();

        expect(await getServerQuantity()).toBe(4);
    });

    it('raises a lower quantity that another device marked later', async () => {
        await markCard(newPhone, 4);
        await markCard(oldPhone, 1);
        await oldPhone.syncRecords();

        await newPhone.syncRecords();

        expect(await getServerQuantity()).toBe(4);
    });

    it('adds an item that the account lacks', async () => {
        await markCard(newPhone, 1, 'plan-b');

        await newPhone.syncRecords();

        expect(await getServerQuantity('plan-b')).toBe(1);
    });

    it("keeps the account's quantity when it is unchecked again", async () => {
        await markCard(newPhone, 1);
        await markCard(newPhone, 0);

        await newPhone.syncRecords();

        expect(await getServerQuantity()).toBe(3);
    });

    it("keeps the account's quantity in a push after a failed sync and a restart", async () => {
        await markCard(newPhone, 1);
        await newPhone.syncRecords(['loseResponse']);
        await newPhone.restartApp();

        await newPhone.dispatch(pushUserData());

        expect(await getServerQuantity()).toBe(3);
    });

    it("keeps the account's quantity when the pull is already running", async () => {
        await newPhone.syncRecords(['delayResponse']);
        await markCard(newPhone, 1);
        await newPhone.releaseResponse();

        await newPhone.syncRecords();

        expect(await getServerQuantity()).toBe(3);
    });

    it('keeps a quantity on a page that an interrupted pull did not reach', async () => {
        await Promise.all(range(SERVER_PAGE_SIZE).map((index) => markCard(oldPhone, 1, `card-${index}`)));
        await markCard(oldPhone, 3, 'plan-b');
        await oldPhone.syncRecords();
        // The requests are for custom cards, rosters and the two pages of owned items.
        await newPhone.syncRecords(['deliver', 'deliver', 'deliver', 'loseRequest']);
        await markCard(newPhone, 1, 'plan-b');

        await newPhone.syncRecords();

        expect(newPhone.getRecords(OWNED_ITEM).find(({id}) => id === 'card:plan-b').content.quantity).toBe(3);
    });

    it('does not stop a later mark from lowering the quantity', async () => {
        await markCard(newPhone, 1);
        await newPhone.syncRecords();
        await markCard(newPhone, 2);

        await newPhone.syncRecords();

        expect(await getServerQuantity()).toBe(2);
    });
});
