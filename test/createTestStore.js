import {receiveCatalogUpdate} from 'app/store/catalogSlice';
import {createAppStore} from 'app/store/createAppStore';
import {buildCatalogUpdate} from './builders/catalog';
import {createFakeServices} from './fakes/createFakeServices';
import {flushWrites} from './flushWrites';
import {signInTestUser} from './signInTestUser';

/** Creates the real store on fake services. With `tables`, it holds a synced catalog of those rows, and with `account` a signed-in user. */
export async function createTestStore({tables, account, services = createFakeServices()} = {}) {
    const store = await createAppStore(services);
    if (tables) {
        store.dispatch(receiveCatalogUpdate(buildCatalogUpdate(tables)));
    }
    if (account) {
        await store.dispatch(signInTestUser(account));
    }
    return {store, services};
}

export function flushStore(store) {
    return store.dispatch(flushWrites);
}
