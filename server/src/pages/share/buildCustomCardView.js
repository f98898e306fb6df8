import upperFirst from 'lodash/upperFirst.js';
import {getCustomCardDefenses} from '../../../domain/customCardDefenses.js';

function describeAbility({type, damageType, range, strength, cost, side}) {
    const parts = [
        upperFirst(damageType ? `${damageType} ${type}` : type),
        range && `Range ${range}`,
        Number.isInteger(strength) && `Strength ${strength}`,
        cost && `${cost} power`,
        side && `${upperFirst(side)} side only`,
    ];
    return parts.filter(Boolean).join(' · ');
}

/** Writes each symbol as its word and drops bold markers. */
function removeMarkup(text) {
    return text
        .replace(/(?<=[\w}])\{/g, ' {')
        .replace(/\{(\w+)\}/g, '$1')
        .replaceAll('**', '');
}

/** A custom card exists nowhere else, so the page shows all of it. */
export function buildCustomCardView(card) {
    const {physicalDefense, energyDefense, mysticDefense} = getCustomCardDefenses(card);

    return {
        stats: {
            Stamina: card.injuredStamina > 0 ? `${card.healthyStamina}/${card.injuredStamina}` : card.healthyStamina,
            Speed: upperFirst(card.speed),
            Size: card.size,
            Physical: physicalDefense,
            Energy: energyDefense,
            Mystic: mysticDefense,
        },
        abilities: card.abilities.map((ability) => ({name: ability.name, caption: describeAbility(ability), text: removeMarkup(ability.text)})),
    };
}
