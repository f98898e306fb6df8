import difference from 'lodash/difference';
import intersection from 'lodash/intersection';

const SIDE_STAT_NAMES = ['stamina', 'speed', 'size', 'physicalDefense', 'energyDefense', 'mysticDefense'];

/**
 * Returns what one side of a stat card shows and how it differs from the other side. A card without `sideName` shows its first side.
 *
 * - `stats[].otherValue` is the other side's value, or null when it is the same.
 * - `abilities[].otherVersion` is the other side's different ability of the same name, or null. `changedNames` lists those abilities.
 * - `isExclusive` means that the other side lacks the ability or keyword. `exclusiveNames` lists those.
 * - `missingNames` lists the abilities and keywords that only the other side has.
 */
export function compareCardSides({sides, abilities}, sideName) {
    const side = sides.find((candidate) => candidate.side === sideName) ?? sides[0];
    const otherSide = sides.find((candidate) => candidate !== side) ?? side;
    const sidedAbilities = side === otherSide ? [] : abilities.filter((ability) => ability.side);
    const otherAbilities = sidedAbilities.filter((ability) => ability.side === otherSide.side);

    const ownAbilityNames = difference(sidedAbilities, otherAbilities).map(({name}) => name);
    const otherAbilityNames = otherAbilities.map(({name}) => name);
    const exclusiveAbilityNames = difference(ownAbilityNames, otherAbilityNames);
    const exclusiveKeywords = difference(side.keywords, otherSide.keywords);

    return {
        sideName: side.side,
        stats: SIDE_STAT_NAMES.map((name) => ({name, value: side[name], otherValue: otherSide[name] === side[name] ? null : otherSide[name]})),
        abilities: difference(abilities, otherAbilities).map((ability) => ({
            ability,
            otherVersion: otherAbilities.find(({name}) => name === ability.name) ?? null,
            isExclusive: sidedAbilities.includes(ability) && exclusiveAbilityNames.includes(ability.name),
        })),
        keywords: side.keywords.map((keyword) => ({keyword, isExclusive: exclusiveKeywords.includes(keyword)})),
        changedNames: intersection(ownAbilityNames, otherAbilityNames),
        exclusiveNames: [...exclusiveAbilityNames, ...exclusiveKeywords],
        missingNames: [...difference(otherAbilityNames, ownAbilityNames), ...difference(otherSide.keywords, side.keywords)],
    };
}
