/** Returns every string inside `value` as `{field, value}`, where `field` is a path such as `stats.abilities[0].text`. */
export function listStringFields(value, field = '') {
    if (typeof value === 'string') {
        return [{field, value}];
    }
    if (Array.isArray(value)) {
        return value.flatMap((item, index) => listStringFields(item, `${field}[${index}]`));
    }
    return Object.entries(value ?? {}).flatMap(([name, item]) => listStringFields(item, field ? `${field}.${name}` : name));
}
