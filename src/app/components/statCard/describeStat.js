/** Returns a stat in words, such as "Speed Long" or, with a `previousValue`, "Stamina 5 (was 6)". */
export function describeStat(name, value, previousValue, t) {
    const formatValue = (statValue) => (name === 'speed' ? t(`cards:speed.${statValue}`) : statValue);
    const description = t(`cards:stat.description.${name}`, {value: formatValue(value)});

    return previousValue === null ? description : t('cards:stat.changed', {description, previousValue: formatValue(previousValue)});
}
