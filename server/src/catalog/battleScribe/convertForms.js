import {SIDE_NAMES} from '../../../domain/cardStats.js';
import {convertAbility} from './convertAbility.js';
import {convertInteger, expandAbbreviation} from './convertText.js';
import {convertToTitleCase} from './convertToTitleCase.js';

export const STAT_PROFILE_TYPE = 'Character';

// A stat profile is named "Side", "Form - Side" or "Form". An ability is named "[FORM - ]NAME[ - Side]".
const SIDE_SUFFIX_PATTERN = /(?:^| - )(healthy|injured)$/i;
const FORM_PREFIX_PATTERN = /^(.+?) - (.+)$/;

function extractSide(profile) {
    return {...profile, name: profile.name.replace(SIDE_SUFFIX_PATTERN, ''), side: profile.name.match(SIDE_SUFFIX_PATTERN)?.[1].toLowerCase()};
}

// A character without an injured side may still have a profile for it, filled with hyphens.
function isPlaceholderSide({side, values}) {
    return side === 'injured' && values.Stamina === '-';
}

// An ability's prefix may abbreviate the form's name.
function extractFormName(profile, formNames) {
    const [, prefix, name] = profile.name.match(FORM_PREFIX_PATTERN) ?? [];
    const matchingNames = prefix ? formNames.filter((formName) => `${formName} `.startsWith(`${prefix.toUpperCase()} `)) : [];
    const [formName] = matchingNames.sort((first, second) => first.length - second.length);
    return formName ? {...profile, name, formName} : profile;
}

function convertSide({side = 'healthy', values}) {
    return {
        side,
        stamina: convertInteger(values.Stamina),
        speed: expandAbbreviation(values.Speed),
        size: convertInteger(values.Size),
        physicalDefense: convertInteger(values['Physical Defense']),
        energyDefense: convertInteger(values['Energy Defense']),
        mysticDefense: convertInteger(values['Mystic Defense']),
        keywords: [],
    };
}

function convertForm(statProfiles, abilityProfiles, reportWarning) {
    const sortedProfiles = statProfiles.toSorted((first, second) => SIDE_NAMES.indexOf(first.side) - SIDE_NAMES.indexOf(second.side));
    const [{id, name, side}] = sortedProfiles;
    return {
        id,
        name: convertToTitleCase(name),
        hasStandaloneName: !side,
        stats: {
            sides: sortedProfiles.map(convertSide),
            abilities: abilityProfiles.flatMap((profile) => convertAbility(profile, reportWarning) ?? []),
        },
    };
}

/** Groups an entry's profiles into forms, each of which becomes one stat card. An ability without a form prefix belongs to every form. */
export function convertForms(entry, reportWarning) {
    const profiles = entry.profiles.map(extractSide);
    const statProfiles = profiles.filter((profile) => profile.type === STAT_PROFILE_TYPE && !isPlaceholderSide(profile));
    const formNames = [...new Set(statProfiles.map(({name}) => name.toUpperCase()))];
    const abilityProfiles = profiles.filter(({type}) => type !== STAT_PROFILE_TYPE).map((profile) => extractFormName(profile, formNames));
    return formNames.map((formName) =>
        convertForm(
            statProfiles.filter(({name}) => name.toUpperCase() === formName),
            abilityProfiles.filter((profile) => (profile.formName ?? formName) === formName),
            reportWarning,
        ),
    );
}
