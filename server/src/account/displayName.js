import {randomInt} from 'node:crypto';

const ADJECTIVES = ['Amber', 'Bold', 'Cobalt', 'Crimson', 'Daring', 'Golden', 'Jade', 'Lunar', 'Nimble', 'Silent', 'Solar', 'Swift'];
const NOUNS = ['Badger', 'Beacon', 'Comet', 'Falcon', 'Heron', 'Lynx', 'Meteor', 'Otter', 'Pilot', 'Ranger', 'Scout', 'Warden'];

function pickRandom(values) {
    return values[randomInt(values.length)];
}

/** Display names are public, so a new one is random and reveals nothing about the email address. */
export function generateDisplayName() {
    return `${pickRandom(ADJECTIVES)} ${pickRandom(NOUNS)} ${randomInt(10, 100)}`;
}

export function normalizeDisplayName(displayName) {
    return displayName.replace(/\s+/g, ' ').trim();
}
