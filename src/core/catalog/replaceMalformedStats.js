import {hasValidStats} from 'server/domain/cardStats';

const EMPTY_CRISIS_STATS = {setup: '', scoring: ''};

const EMPTY_STATS_BY_KIND = {
    stat: {sides: [], abilities: []},
    tactic: {timing: null, abilities: []},
    crisis_secure: EMPTY_CRISIS_STATS,
    crisis_extract: EMPTY_CRISIS_STATS,
};

/** Editors type `stats` as JSON. Replacing a malformed value on receipt degrades that one card and lets all other code trust the shape. */
export function replaceMalformedStats(card) {
    return hasValidStats(card) ? card : {...card, stats: EMPTY_STATS_BY_KIND[card.kind], hasMalformedStats: true};
}
