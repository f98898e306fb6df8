import {getCustomCardDefenses} from 'server/domain/customCardDefenses';

/** Returns a custom card in the shape of a catalog stat card. An `injuredStamina` of 0 gives a card with one side. */
export function convertToStatCard({id, content}) {
    const {name, threat, healthyStamina, injuredStamina, speed, size, abilities} = content;
    const defenses = getCustomCardDefenses(content);
    const sides = [
        {side: 'healthy', stamina: healthyStamina},
        {side: 'injured', stamina: injuredStamina},
    ]
        .filter(({stamina}) => stamina > 0)
        .map((side) => ({...side, speed, size, ...defenses, keywords: []}));

    return {
        id,
        kind: 'stat',
        name,
        characterId: null,
        threat,
        text: '',
        imagePath: null,
        stats: {sides, abilities},
        restrictionAffiliationIds: [],
        exportCode: null,
    };
}
