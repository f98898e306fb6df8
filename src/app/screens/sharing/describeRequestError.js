export function describeRequestError({code}, t) {
    return t([`sharing:errors.${code}`, 'sharing:errors.unexpected']);
}
