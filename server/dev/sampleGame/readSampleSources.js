import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parse} from 'yaml';

const FRONT_MATTER_PATTERN = /^\s*---\r?\n(?<frontMatter>.*?\n)---\s*(?<body>.*)$/s;

function readText(relativePath) {
    return readFileSync(new URL(relativePath, import.meta.url), 'utf8');
}

function readTable(tableName) {
    return parse(readText(`tables/${tableName}.yaml`));
}

/** Returns `{baseName, text}` for each file in `directory` that has `extension`, sorted by file name. */
function readDirectory(directory, extension) {
    return readdirSync(new URL(directory, import.meta.url))
        .filter((fileName) => fileName.endsWith(extension))
        .sort()
        .map((fileName) => ({baseName: path.basename(fileName, extension), text: readText(`${directory}/${fileName}`)}));
}

function parseRulesDoc({baseName, text}) {
    const match = FRONT_MATTER_PATTERN.exec(text);
    if (!match) {
        throw new Error(`rules/${baseName}.md must start with YAML front matter between two "---" lines`);
    }
    return {id: baseName, ...parse(match.groups.frontMatter), bodyMarkdown: match.groups.body};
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
    const affiliations = readDirectory('affiliations', '.yaml').map(({text}) => parse(text));

    return {
        affiliations,
        characters: affiliations.flatMap((affiliation) => assignAffiliation(affiliation.characters, affiliation)),
        tactics: [...affiliations.flatMap((affiliation) => assignAffiliation(affiliation.tactics, affiliation)), ...readTable('tactics')],
        crises: readTable('crises'),
        errata: readTable('errata'),
        glossaryTerms: readTable('glossaryTerms'),
        miniatures: readTable('miniatures'),
        boxSets: readTable('boxSets'),
        rosterFormats: readTable('rosterFormats'),
        rulesDocs: readDirectory('rules', '.md').map(parseRulesDoc),
        diagrams: readDirectory('diagrams', '.svg'),
    };
}
