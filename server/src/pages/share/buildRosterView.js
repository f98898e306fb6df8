import {CRISIS_COLORS, getAffiliationColor} from '../../../domain/artColors.js';
import {getInitials} from '../../../domain/getInitials.js';
import {getRosterFormat, ROSTER_SECTIONS} from '../../../domain/rosterFormats.js';
import {listRosterReferences} from '../../../domain/rosterReferences.js';
import {findCardProblem} from '../../../domain/rosterValidation.js';
import {indexCustomCards} from '../../sharing/customCardReferences.js';
import {buildCustomCardView} from './buildCustomCardView.js';

const SECTION_TITLES = {characters: 'Characters', tactics: 'Team tactics', secure: 'Secure crises', extract: 'Extract crises'};

const STATUS_NOTICES = {
    incomplete: 'This roster is incomplete.',
    invalid: 'This roster isn’t valid with the current cards and rules.',
};

const PROBLEM_LABELS = {custom_card_deleted: 'Deleted by its owner', card_banned: 'Banned in this format', card_retired: 'Card retired'};

function getAffiliations(affiliationIds, catalog) {
    return affiliationIds.map((id) => catalog.affiliationsById.get(id) ?? catalog.retiredAffiliationsById.get(id)).filter(Boolean);
}

function findCard(cardId, catalog) {
    return catalog.cardsById.get(cardId) ?? catalog.retiredCardsById.get(cardId);
}

/** Returns the displayed fields of the custom card, character or card behind `reference`. */
function resolveReference({section, id, isCustom}, catalog, customCardsById) {
    if (isCustom) {
        return customCardsById.get(id) ?? {name: 'Custom card'};
    }
    if (section === 'characters') {
        const character = catalog.charactersById.get(id) ?? catalog.retiredCharactersById.get(id);
        return {...character, imagePath: findCard(character?.cardIds[0], catalog)?.imagePath};
    }
    const card = findCard(id, catalog);
    return {...card, affiliationIds: card?.restrictionAffiliationIds};
}

function describeProblem(problem, affiliationNames) {
    return problem.code === 'affiliation_required'
        ? `Requires affiliation ${affiliationNames.join(' or ')}`
        : (PROBLEM_LABELS[problem.code] ?? 'Card unavailable');
}

function buildRow(reference, content, catalog, customCardsById) {
    const {name = 'Unknown card', alterEgo, kind, threat, imagePath, affiliationIds = []} = resolveReference(reference, catalog, customCardsById);
    const affiliations = getAffiliations(affiliationIds, catalog);
    const affiliationNames = affiliations.map((affiliation) => affiliation.name);
    const isLeader = catalog.affiliationsById.get(content.affiliationId)?.leaderIds.includes(reference.id);
    const problem = findCardProblem(reference, content, catalog, customCardsById);

    return {
        name,
        threat,
        imageUrl: imagePath && `/images/${encodeURI(imagePath)}`,
        initials: getInitials(name),
        color: CRISIS_COLORS[kind] ?? getAffiliationColor(affiliations[0]),
        caption: [isLeader && 'Leader', alterEgo || affiliationNames.join(', ')].filter(Boolean).join(' · '),
        warning: problem && describeProblem(problem, affiliationNames),
        isCustom: reference.isCustom,
        customCard: reference.isCustom && customCardsById.has(reference.id) ? buildCustomCardView(customCardsById.get(reference.id)) : null,
    };
}

/** Turns a shared roster, as the JSON route returns it, into what the page shows. */
export function buildRosterView({slug, ownerDisplayName, content, customCards, status}, catalog) {
    const customCardsById = indexCustomCards(customCards);
    const references = listRosterReferences(content, catalog);
    const [affiliation] = getAffiliations([content.affiliationId], catalog);
    const sections = ROSTER_SECTIONS.map((section) => ({
        title: SECTION_TITLES[section],
        rows: references.filter((reference) => reference.section === section).map((reference) => buildRow(reference, content, catalog, customCardsById)),
    }));
    const characterRows = sections[0].rows;

    return {
        slug,
        ownerDisplayName,
        name: content.name,
        affiliationName: affiliation?.name,
        formatName: getRosterFormat(content.formatId, catalog).name,
        notice: STATUS_NOTICES[status],
        cover: characterRows.find((row) => row.imageUrl) ?? {color: getAffiliationColor(affiliation), initials: getInitials(content.name)},
        characterNames: characterRows.map((row) => row.name),
        sections: sections.filter(({rows}) => rows.length > 0),
    };
}
