import {parseArgs} from 'node:util';
import {CatalogError, formatProblem} from '../../src/catalog/CatalogError.js';

const FAILURE_EXIT_CODE = 1;
const USAGE_EXIT_CODE = 2;
const MAX_PRINTED_PROBLEM_COUNT = 100;

export function formatCount(count, noun) {
    return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns up to `maxLineCount` indented lines, each preceded by a line break. */
export function formatList(lines, maxLineCount) {
    const omissionLines = lines.length > maxLineCount ? [`and ${lines.length - maxLineCount} more`] : [];
    return [...lines.slice(0, maxLineCount), ...omissionLines].map((line) => `\n  ${line}`).join('');
}

function formatProblems(problems) {
    return formatList(problems.map(formatProblem), MAX_PRINTED_PROBLEM_COUNT);
}

export function printWarnings(warnings) {
    if (warnings.length > 0) {
        console.warn(`${formatCount(warnings.length, 'warning')}:${formatProblems(warnings)}\n`);
    }
}

// Without the `--` separator, npm takes --dry-run as its own option, and --replace as short for --replace-registry-host with the next option as its value.
function hasNpmConsumedOption() {
    return process.env.npm_config_dry_run === 'true' || /^(true$|--)/.test(process.env.npm_config_replace_registry_host);
}

function parseArguments({options = {}, positionalCount = 0, requiredOptions = []}) {
    if (hasNpmConsumedOption()) {
        throw new Error('npm consumed --replace or --dry-run. Put "--" before the arguments.');
    }
    const {values, positionals} = parseArgs({options: {...options, help: {type: 'boolean', short: 'h'}}, allowPositionals: true});
    const missingOption = requiredOptions.find((name) => !values[name]);
    if (!values.help && missingOption) {
        throw new Error(`option --${missingOption} is required`);
    }
    if (!values.help && positionals.length !== positionalCount) {
        throw new Error(`expected ${formatCount(positionalCount, 'file path')}, received ${JSON.stringify(positionals)}`);
    }
    return {values, positionals};
}

/** Parses the process's arguments, calls `run({values, positionals})`, and reports a usage error or a CatalogError without a stack trace. */
export async function runCommand({usage, run, ...argumentRules}) {
    let parsedArguments;
    try {
        parsedArguments = parseArguments(argumentRules);
    } catch (error) {
        console.error(`Error: ${error.message}\n\nUsage: ${usage}`);
        process.exitCode = USAGE_EXIT_CODE;
        return;
    }
    if (parsedArguments.values.help) {
        console.log(`Usage: ${usage}`);
        return;
    }

    try {
        await run(parsedArguments);
    } catch (error) {
        if (!(error instanceof CatalogError)) {
            throw error;
        }
        console.error(`Error: ${error.message}${formatProblems(error.problems)}`);
        process.exitCode = FAILURE_EXIT_CODE;
    }
}
