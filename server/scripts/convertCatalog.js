import {convertBattleScribe} from '../src/catalog/battleScribe/convertBattleScribe.js';
import {CatalogError} from '../src/catalog/CatalogError.js';
import {readTextFile, resolveArgumentPath, writeJsonFile} from './support/files.js';
import {runCommand} from './support/runCommand.js';

const USAGE = `npm run catalog:convert -- GAME.gst CATALOG.cat --output FILE

Converts a BattleScribe game system and catalogue to a catalog file, and lists the entries that it skips.

  --output FILE  The catalog file to write`;

const EXPORT_CODE_NOTICE = `BattleScribe data has no export codes, and the virtual tabletop reads only those. Until editors add them (docs/editing.md),
a roster exported to it loads no cards. Import this file without --replace to keep the codes that they have added.`;

function printRowCounts({characters, cards, affiliations, glossaryTerms, miniatures, rosterFormats}) {
    const countCards = (kindPrefix) => cards.filter(({kind}) => kind.startsWith(kindPrefix)).length;
    const countsByLabel = {
        characters: characters.length,
        'other forms and companions': countCards('stat') - characters.length,
        tactics: countCards('tactic'),
        crises: countCards('crisis'),
        affiliations: affiliations.length,
        'glossary terms': glossaryTerms.length,
        miniatures: miniatures.length,
        'roster formats': rosterFormats.length,
    };
    console.log('Converted:');
    for (const [label, count] of Object.entries(countsByLabel)) {
        console.log(`  ${label}: ${count}`);
    }
}

function printByReason(heading, items) {
    for (const reason of new Set(items.map((item) => item.reason))) {
        const names = items.filter((item) => item.reason === reason).map(({name}) => name);
        console.log(`\n${heading} (${names.length}): ${reason}\n  ${names.join('\n  ')}`);
    }
}

async function runConversion({values, positionals}) {
    const inputPaths = positionals.map(resolveArgumentPath);
    const outputPath = resolveArgumentPath(values.output);
    if (inputPaths.includes(outputPath)) {
        throw new CatalogError(`--output must not be one of the input files, received ${outputPath}`);
    }
    const files = await Promise.all(inputPaths.map(async (filePath) => ({filePath, text: await readTextFile(filePath)})));
    const {catalogFile, skippedEntries, warnings} = convertBattleScribe(files);
    await writeJsonFile(outputPath, catalogFile);

    printRowCounts(catalogFile);
    printByReason('Skipped', skippedEntries);
    printByReason('Warning', warnings);
    console.log(`\nWrote ${outputPath}\n\n${EXPORT_CODE_NOTICE}`);
}

await runCommand({usage: USAGE, options: {output: {type: 'string'}}, requiredOptions: ['output'], positionalCount: 2, run: runConversion});
