import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import {findCardStatsProblems} from '../../../domain/cardStats.js';
import {CatalogError} from '../CatalogError.js';
import {mapTables} from '../contentTables.js';
import {SCHEMA_VERSION} from '../file/catalogFileSchema.js';
import {validateCatalogFile} from '../file/validateCatalogFile.js';
import {buildAffiliations, listCandidateAffiliations} from './affiliations.js';
import {convertCrisis, convertTactic} from './convertCards.js';
import {convertCharacter, convertCompanion, isCompanion} from './convertCharacter.js';
import {convertConditions} from './convertConditions.js';
import {STAT_PROFILE_TYPE} from './convertForms.js';
import {convertRosterForce, isRosterForce} from './convertRosterForce.js';
import {extractKeywords} from './extractKeywords.js';
import {readGameData} from './readGameData.js';

// A converter takes an entry and a context, and returns rows by table name. It throws a CatalogError to skip the entry.
const CONVERTERS_BY_PROFILE_TYPE = new Map([
    ['Team Tactics', convertTactic],
    ['Crisis', convertCrisis],
    ['Special Conditions', convertConditions],
]);

function hasStatProfile(entry) {
    return entry.profiles.some(({type}) => type === STAT_PROFILE_TYPE);
}

function convertEntry(entry, context) {
    const profileType = entry.profiles[0].type;
    const convert = hasStatProfile(entry) ? convertCharacter : CONVERTERS_BY_PROFILE_TYPE.get(profileType);
    if (!convert) {
        throw new CatalogError(`a catalog has no equivalent of the profile type "${profileType}"`);
    }
    return convert(entry, context);
}

function collectRows(conversions) {
    return {schemaVersion: SCHEMA_VERSION, ...mapTables((table) => conversions.flatMap((conversion) => conversion[table] ?? []))};
}

function assertImportable(conversion) {
    const catalogFile = collectRows([conversion]);
    validateCatalogFile(catalogFile);
    const problems = catalogFile.cards.flatMap(findCardStatsProblems);
    if (problems.length > 0) {
        throw new CatalogError('stats are malformed', problems);
    }
}

/** Converts each entry on its own, so that a mistake in the data costs one entry and not the whole file. */
function convertEach(entries, convert, context, report) {
    return entries.flatMap((entry) => {
        try {
            const conversion = convert(entry, {...context, reportWarning: (reason) => report.warnings.push({name: entry.name, reason})});
            assertImportable(conversion);
            return {entry, ...conversion};
        } catch (error) {
            if (!(error instanceof CatalogError)) {
                throw error;
            }
            const [problem] = error.problems;
            report.skippedEntries.push({name: entry.name, reason: problem ? `${problem.field} ${problem.message}` : error.message});
            return [];
        }
    });
}

function buildCatalogFile(conversions, candidateAffiliations) {
    const rows = collectRows(conversions);
    const {cards, glossaryTerms: keywordTerms} = extractKeywords(rows.cards);
    const cardsByCharacterId = groupBy(cards, 'characterId');
    return {
        ...rows,
        affiliations: buildAffiliations(candidateAffiliations, rows),
        characters: rows.characters.map((character) => ({...character, cardIds: cardsByCharacterId[character.id].map(({id}) => id)})),
        cards,
        glossaryTerms: [...rows.glossaryTerms, ...keywordTerms],
    };
}

/**
 * Converts a BattleScribe game system and catalogue. Row ids contain BattleScribe's ids, which survive renames and reordering.
 *
 * @param {{filePath: string, text: string}[]} files
 * @returns {{catalogFile: object, skippedEntries: {name: string, reason: string}[], warnings: {name: string, reason: string}[]}}
 * @throws {CatalogError}
 */
export function convertBattleScribe(files) {
    const {categories, entries, forces} = readGameData(files);
    const affiliations = listCandidateAffiliations(categories);
    const [companionEntries, otherEntries] = partition(entries, (entry) => hasStatProfile(entry) && isCompanion(entry));
    const report = {skippedEntries: [], warnings: []};

    // Companions refer to converted characters, and forces to converted cards.
    const conversions = convertEach(otherEntries, convertEntry, {affiliations}, report);
    conversions.push(...convertEach(companionEntries, convertCompanion, {characters: collectRows(conversions).characters}, report));
    conversions.push(...convertEach(forces.filter(isRosterForce), convertRosterForce, {conversions}, report));

    const catalogFile = buildCatalogFile(conversions, affiliations);
    if (catalogFile.characters.length === 0) {
        throw new CatalogError(`no entry has a convertible "${STAT_PROFILE_TYPE}" profile: the files describe another game, or use other profile types`);
    }
    validateCatalogFile(catalogFile);
    return {catalogFile, ...report};
}
