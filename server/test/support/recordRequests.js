import {buildCustomCardContent, buildEdit, buildMutation, buildRosterContent} from './recordBuilders.js';

// Each function expects status 200 and resolves with the relevant part of the body.

export async function sendMutation(client, path, mutation) {
    return (await client.put(path).send(mutation).expect(200)).body;
}

export async function listRecords(client, path) {
    return (await client.get(path).expect(200)).body.records;
}

export async function createRoster(client, contentOverrides) {
    return (await sendMutation(client, '/rosters', buildMutation({content: buildRosterContent(contentOverrides)}))).record;
}

export function editRoster(client, roster, changes, mutationOverrides) {
    return sendMutation(client, '/rosters', buildEdit(roster, changes, mutationOverrides));
}

export async function createCustomCard(client, contentOverrides) {
    return (await sendMutation(client, '/custom-cards', buildMutation({content: buildCustomCardContent(contentOverrides)}))).record;
}

export async function createSharedRoster(client, contentOverrides) {
    const {id} = await createRoster(client, contentOverrides);
    return (await client.post(`/rosters/${id}/share`).expect(200)).body;
}

export async function createPublishedRoster(client, contentOverrides) {
    const {id} = await createRoster(client, contentOverrides);
    return (await client.post(`/rosters/${id}/publish`).expect(200)).body;
}

export async function listPublishedNames(client, query = '') {
    const {body} = await client.get('/rosters/public').query({q: query}).expect(200);
    return body.rosters.map((roster) => roster.name);
}

/** Expects status 204. */
export async function reportRoster(client, {shareSlug}, reason = 'spam') {
    await client.post(`/r/${shareSlug}/report`).send({reason}).expect(204);
}
