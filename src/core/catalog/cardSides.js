export const SIDE_STAT_NAMES = ['stamina', 'speed', 'size', 'physicalDefense', 'energyDefense', 'mysticDefense'];

function isOnSide(ability, sideName) {
    return !ability.side || ability.side === sideName;
}

/**
 * Returns what one side of a stat card shows and how it differs from the other side. A card without `sideName` shows its first side.
 *
 * - `stats[].otherValue` is the other side's value, or null when it is the same.
 * - `abilities[].otherVersion` is the other side's different ability of the same name, or null.
 * - `isExclusive` means that the other side lacks the ability or keyword.
 * - `missingNames` are the abilities and keywords that only the other side has.
 */
export function compareCardSides({sides, abilities}, sideName) {
    const side = sides.find((candidate) => candidate.side === sideName) ?? sides[0];
    const otherSide = sides.find((candidate) => candidate !== side) ?? side;
    const isOneSided = side === otherSide;
    const sideAbilities = abilities.filter((ability) => isOneSided || isOnSide(ability, side.side));
    const otherSideAbilities = abilities.filter((ability) => !sideAbilities.includes(ability));

    return {
        sideName: side.side,
        otherSideName: otherSide.side,
        stats: SIDE_STAT_NAMES.map((name) => ({name, value: side[name], otherValue: otherSide[name] === side[name] ? null : otherSide[name]})),
        abilities: sideAbilities.map((ability) => {
            const otherVersion = otherSideAbilities.find(({name}) => name === ability.name) ?? null;
            return {ability, otherVersion, isExclusive: !isOneSided && Boolean(ability.side) && otherVersion === null};
        }),
        keywords: side.keywords.map((keyword) => ({keyword, isExclusive: !otherSide.keywords.includes(keyword)})),
        missingNames: [
            ...otherSideAbilities.map(({name}) => name).filter((name) => !sideAbilities.some((ability) => ability.name === name)),
            ...otherSide.keywords.filter((keyword) => !side.keywords.includes(keyword)),
        ],
    };
}
