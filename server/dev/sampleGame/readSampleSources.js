import {readdirSync, readFileSync} from 'node:fs';
import {parse} from 'yaml';

function readText(relativePath) {
    return readFileSync(new URL(relativePath, import.meta.url), 'utf8');
}

function readTable(tableName) {
    return parse(readText(`tables/${tableName}.yaml`));
}

function listFileNames(directory, extension) {
    return readdirSync(new URL(directory, import.meta.url))
        .filter((fileName) => fileName.endsWith(extension))
        .sort();
}

/** The affiliation whose file holds a character or tactic is its first affiliation and sets its art color. */
function assignAffiliation(sources, affiliation) {
    return sources.map(({otherAffiliationIds = [], ...source}) => ({
        ...source,
        affiliationIds: [affiliation.id, ...otherAffiliationIds],
        color: affiliation.color,
    }));
}

/** Reads the sample game's files in their authoring shape, which includes the `emblem` and `color` of each image. */
export function readSampleSources() {
    const affiliations = listFileNames('affiliations', '.yaml').map((fileName) => parse(readText(`affiliations/${fileName}`)));

    return {
        affiliations,
        characters: affiliations.flatMap((affiliation) => assignAffiliation(affiliation.characters, affiliation)),
        tactics: [...affiliations.flatMap((affiliation) => assignAffiliation(affiliation.tactics, affiliation)), ...readTable('tactics')],
        crises: readTable('crises'),
        glossaryTerms: readTable('glossaryTerms'),
        miniatures: readTable('miniatures'),
        boxSets: readTable('boxSets'),
        rosterFormats: readTable('rosterFormats'),
    };
}
