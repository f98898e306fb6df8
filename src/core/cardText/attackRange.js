const RANGE_PATTERN = /^([AB]?)(\d+)$/;
const SHAPES_BY_PREFIX = {'': 'range', A: 'area', B: 'beam'};

/**
 * Parses an attack's `range`, such as `3`, `B3` or `A2`.
 * @returns {{shape: 'range'|'beam'|'area', distance: string}} Any other notation is returned unchanged as the distance of a `range`.
 */
export function parseAttackRange(range) {
    const notation = String(range).trim();
    const match = RANGE_PATTERN.exec(notation.toUpperCase());

    return match ? {shape: SHAPES_BY_PREFIX[match[1]], distance: match[2]} : {shape: 'range', distance: notation};
}
