import {randomUUID} from 'node:crypto';
import {createCatalogService} from '../../src/catalog/catalogService.js';
import {systemClock} from '../../src/clock.js';
import {createVisibilityService} from '../../src/sharing/visibilityService.js';
import {CUSTOM_CARD, OWNED_ITEM, ROSTER} from '../../src/sync/recordTypes.js';
import {createSyncService} from '../../src/sync/syncService.js';
import {SAMPLE_LOGIN_EMAIL} from '../testLogins.js';
import {buildThemedRoster} from './buildThemedRoster.js';
import {PUBLISHED_ROSTERS} from './publishedRosters.js';
import {buildSampleRosters, SAMPLE_CUSTOM_CARDS, SAMPLE_DISPLAY_NAME, SAMPLE_OWNED_ITEMS} from './samplePlayer.js';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Creates the sample login's data and other players' published rosters. The catalog must be the sample game. */
export async function seedSampleAccounts(repositories) {
    const catalogService = createCatalogService(repositories.catalog);
    const dependencies = {recordRepository: repositories.records, catalogService, clock: systemClock};
    const syncService = createSyncService(dependencies);
    const visibilityService = createVisibilityService(dependencies);
    const catalog = await catalogService.getCatalogIndex();
    const currentTime = systemClock.getCurrentTime();

    async function findOrCreateUserId(email, displayName) {
        const {user} = await repositories.users.findOrCreateUser({email, displayName, createdAt: currentTime});
        return user.id;
    }

    async function saveRecord(ownerId, recordType, {id = randomUUID(), ageDays = 0, visibility, content}) {
        const updatedAt = new Date(currentTime - ageDays * DAY_MS).toISOString();
        await syncService.applyMutation(ownerId, recordType, {
            mutationId: randomUUID(),
            id,
            baseRevision: 0,
            updatedAt,
            sentAt: currentTime.toISOString(),
            content,
        });
        if (visibility === 'public') {
            await visibilityService.publishRoster(ownerId, id);
        } else if (visibility === 'link') {
            await visibilityService.shareRoster(ownerId, id);
        }
    }

    for (const [index, {ownerName, ageDays, ...theme}] of PUBLISHED_ROSTERS.entries()) {
        const ownerId = await findOrCreateUserId(`${ownerName.toLowerCase().replace(' ', '.')}@example.com`, ownerName);
        await saveRecord(ownerId, ROSTER, {ageDays, visibility: 'public', content: buildThemedRoster(theme, catalog, index)});
    }

    const playerId = await findOrCreateUserId(SAMPLE_LOGIN_EMAIL, SAMPLE_DISPLAY_NAME);
    for (const customCard of SAMPLE_CUSTOM_CARDS) {
        await saveRecord(playerId, CUSTOM_CARD, customCard);
    }
    for (const roster of buildSampleRosters(catalog)) {
        await saveRecord(playerId, ROSTER, roster);
    }
    for (const content of SAMPLE_OWNED_ITEMS) {
        await saveRecord(playerId, OWNED_ITEM, {id: `${content.itemType}:${content.itemId}`, content});
    }
}
