export function findRostersWithCustomCard(rosters, customCardId) {
    return rosters.filter(({content}) => content.characterRefs.some(({id, custom}) => custom && id === customCardId));
}
