import {CRISIS_COLORS, NO_AFFILIATION_COLOR} from '../../domain/artColors.js';
import {listStatCardSources} from './buildCards.js';
import {drawEmblemArt} from './drawEmblemArt.js';
import {readSampleSources} from './readSampleSources.js';
import {getImagePath, getStatCardId} from './sampleIds.js';

// Cheatsheet tiles crop the square image to about 2:1.
const CHEATSHEET_EMBLEM_SCALE = 0.38;

function buildDiagramImage({baseName, text}) {
    return {imagePath: getImagePath(`diagram-${baseName}`), svg: text};
}

function buildEmblemImage({id, emblem, color = NO_AFFILIATION_COLOR, emblemScale}) {
    return {imagePath: getImagePath(id), svg: drawEmblemArt({emblem, color, emblemScale})};
}

function listStatCardArt(character) {
    return listStatCardSources(character).map((source) => ({id: getStatCardId(source), emblem: source.emblem, color: character.color}));
}

/** Returns `{imagePath, svg}` for every image that the sample catalog refers to. */
export function listSampleImages() {
    const {characters, tactics, crises, boxSets, rulesDocs, diagrams} = readSampleSources();
    const crisisArt = crises.map((crisis) => ({...crisis, color: CRISIS_COLORS[crisis.kind]}));
    const cheatsheetArt = rulesDocs.filter(({emblem}) => emblem).map((rulesDoc) => ({...rulesDoc, emblemScale: CHEATSHEET_EMBLEM_SCALE}));
    const emblemArt = [...characters.flatMap(listStatCardArt), ...tactics, ...crisisArt, ...boxSets, ...cheatsheetArt];

    return [...emblemArt.map(buildEmblemImage), ...diagrams.map(buildDiagramImage)];
}
