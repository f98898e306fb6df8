export function getAbilitySymbolName({type, damageType}) {
    if (type === 'attack') {
        return damageType ?? 'hit';
    }
    return type === 'superpower' ? 'power' : type;
}
