const RANGE_PATTERN = /^([AB]?)(\d+)$/;
const PREFIXES_BY_SHAPE = {range: '', beam: 'B', area: 'A'};

export const ATTACK_SHAPES = Object.keys(PREFIXES_BY_SHAPE);

/**
 * Parses an attack's `range`, such as `3`, `B3` or `A2`.
 * @returns {{shape: 'range'|'beam'|'area', distance: string}} Any other notation is returned unchanged as the distance of a `range`.
 */
export function parseAttackRange(range) {
    const notation = range.trim();
    const match = RANGE_PATTERN.exec(notation.toUpperCase());

    return match ? {shape: ATTACK_SHAPES.find((shape) => PREFIXES_BY_SHAPE[shape] === match[1]), distance: match[2]} : {shape: 'range', distance: notation};
}

export function formatAttackRange({shape, distance}) {
    return `${PREFIXES_BY_SHAPE[shape]}${distance}`;
}
