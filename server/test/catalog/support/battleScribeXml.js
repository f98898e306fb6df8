// Builders for BattleScribe XML. Each derives an element's id from its name unless it is given one.

const CATEGORY_NAMES = [
    'Character',
    'Team Tactics Cards',
    'Crisis - Secure',
    'Crisis - Extraction',
    'Banned - League',
    'Restricted - League',
    'Skywatch',
    'Skywatch - Reserves',
    'Night Market',
    'Sidekicks',
];

function createId(name) {
    return name.trim().toLowerCase().replace(/\W+/g, '-').replace(/^-|-$/g, '');
}

export function buildProfileXml(typeName, name, values) {
    const characteristics = Object.entries(values).map(
        ([characteristicName, value]) => `<characteristic name="${characteristicName}">${value}</characteristic>`,
    );
    return `<profile id="${createId(name)}" name="${name}" typeName="  ${typeName}"><characteristics>${characteristics.join('')}</characteristics></profile>`;
}

export function buildStatProfileXml(name = 'Healthy', overrides) {
    return buildProfileXml('Character', name, {Stamina: 6, Speed: 'M', Size: 2, 'Physical Defense': 3, 'Energy Defense': 4, 'Mystic Defense': 5, ...overrides});
}

export function buildInnateProfileXml(name, text = 'Add 1 die.') {
    return buildProfileXml('Innate Superpowers', name, {Type: 'Innate', Cost: '-', 'Special Rules': text});
}

export function buildEntryXml({name, id = createId(name), profiles, categoryNames = [], threat = 0}) {
    const categoryLinks = categoryNames.map((categoryName) => `<categoryLink name="New CategoryLink" targetId="${createId(categoryName)}"/>`);
    return `<selectionEntry id="${id}" name="${name}">
  <profiles>${profiles.join('')}</profiles>
  <categoryLinks>${categoryLinks.join('')}</categoryLinks>
  <costs><cost value="${threat}.0"/></costs>
</selectionEntry>`;
}

export function buildCharacterXml({statProfiles = [buildStatProfileXml('Healthy'), buildStatProfileXml('Injured')], abilityProfiles = [], ...overrides} = {}) {
    return buildEntryXml({name: 'STORMCALLER', threat: 4, categoryNames: ['Character'], profiles: [...statProfiles, ...abilityProfiles], ...overrides});
}

export function buildTacticXml({name = 'AIR COVER', values, ...overrides} = {}) {
    const profile = buildProfileXml('Team Tactics', name, {Affiliation: 'Unaffiliated', Type: 'Active', Rules: 'Pay 2 {PWR}.', ...values});
    return buildEntryXml({name, profiles: [profile], ...overrides});
}

export function buildForceXml(name, maximumsByCategoryName) {
    const categoryLinks = Object.entries(maximumsByCategoryName).map(
        ([categoryName, maximum]) =>
            `<categoryLink targetId="${createId(categoryName)}"><constraints><constraint type="max" value="${maximum}.0"/></constraints></categoryLink>`,
    );
    return `<forceEntry id="${createId(name)}" name="${name}"><categoryLinks>${categoryLinks.join('')}</categoryLinks></forceEntry>`;
}

/** Returns a game system and its catalogue as `{filePath, text}`. */
export function buildDataFiles(entries = [buildCharacterXml()], forces = []) {
    const gameSystemXml = `<?xml version="1.0" encoding="UTF-8"?>
<gameSystem id="halcyon" xmlns="http://www.battlescribe.net/schema/gameSystemSchema">
  <categoryEntries>${CATEGORY_NAMES.map((name) => `<categoryEntry id="${createId(name)}" name="${name}"/>`).join('')}</categoryEntries>
  <forceEntries>${forces.join('')}</forceEntries>
</gameSystem>`;
    const catalogueXml = `<?xml version="1.0" encoding="UTF-8"?>
<catalogue id="cards" gameSystemId="halcyon" xmlns="http://www.battlescribe.net/schema/catalogueSchema">
  <sharedSelectionEntries>${entries.join('')}</sharedSelectionEntries>
</catalogue>`;
    return [
        {filePath: 'game.gst', text: gameSystemXml},
        {filePath: 'cards.cat', text: catalogueXml},
    ];
}
