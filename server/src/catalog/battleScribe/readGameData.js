import {CatalogError} from '../CatalogError.js';
import {parseDataFile} from './parseDataFile.js';

/**
 * @typedef {{id: string, name: string, type: string, values: Record<string, string>}} Profile
 * @typedef {{id: string, name: string, cost: number, categoryNames: string[], profiles: Profile[]}} Entry
 * @typedef {{id: string, name: string, maximumsByCategoryName: Map<string, number>}} Force
 */

/** Authors indent names to control their order in BattleScribe, and append status tags such as `{Banned}`. */
function normalizeName(name = '') {
    return name
        .replace(/\{[^}]*\}/g, '')
        .replace(/\s+/g, ' ')
        .trim();
}

function getChildren(element, containerName, childName) {
    return element[containerName]?.[0][childName] ?? [];
}

function findDescendants(element, elementName) {
    // The parser represents an element that holds only text as a string.
    const children = Object.values(element)
        .flat()
        .filter((child) => typeof child === 'object');
    return [...(element[elementName] ?? []), ...children.flatMap((child) => findDescendants(child, elementName))];
}

function selectRoots(files) {
    const parsedFiles = files.map(parseDataFile);
    const gameSystem = parsedFiles.find(({rootName}) => rootName === 'gameSystem');
    const catalogue = parsedFiles.find(({rootName}) => rootName === 'catalogue');
    if (!gameSystem || !catalogue) {
        throw new CatalogError(`expected one game system (.gst) and one catalogue (.cat), but both files have the root element <${parsedFiles[0].rootName}>`);
    }
    if (catalogue.root.gameSystemId !== gameSystem.root.id) {
        throw new CatalogError(
            `${catalogue.filePath} belongs to the game system "${catalogue.root.gameSystemId}", but ${gameSystem.filePath} is "${gameSystem.root.id}"`,
        );
    }
    return [gameSystem.root, catalogue.root];
}

function readProfile(element) {
    const characteristics = getChildren(element, 'characteristics', 'characteristic');
    const values = Object.fromEntries(characteristics.map((characteristic) => [normalizeName(characteristic.name), characteristic['#text'] ?? '']));
    return {id: element.id, name: normalizeName(element.name), type: normalizeName(element.typeName), values};
}

function readEntry(element, categoryNamesById, profileElementsById) {
    const linkedProfileElements = getChildren(element, 'infoLinks', 'infoLink').flatMap(({targetId}) => profileElementsById.get(targetId) ?? []);
    return {
        id: element.id,
        name: normalizeName(element.name),
        cost: Number(getChildren(element, 'costs', 'cost')[0]?.value),
        categoryNames: getChildren(element, 'categoryLinks', 'categoryLink').flatMap(({targetId}) => categoryNamesById.get(targetId) ?? []),
        profiles: [...getChildren(element, 'profiles', 'profile'), ...linkedProfileElements].map(readProfile),
    };
}

function readForce(element, categoryNamesById) {
    const maximums = getChildren(element, 'categoryLinks', 'categoryLink').flatMap((link) =>
        getChildren(link, 'constraints', 'constraint')
            .filter(({type}) => type === 'max' && categoryNamesById.has(link.targetId))
            .map(({value}) => [categoryNamesById.get(link.targetId), Number(value)]),
    );
    return {id: element.id, name: normalizeName(element.name), maximumsByCategoryName: new Map(maximums)};
}

/**
 * Reads a game system and its catalogue, given as `{filePath, text}` in either order, and resolves the links between them.
 *
 * @returns {{categories: {id: string, name: string}[], entries: Entry[], forces: Force[]}} Entries without profiles only group others, and are omitted.
 */
export function readGameData(files) {
    const roots = selectRoots(files);
    const findElements = (elementName) => roots.flatMap((root) => findDescendants(root, elementName));

    const categories = findElements('categoryEntry').map(({id, name}) => ({id, name: normalizeName(name)}));
    const categoryNamesById = new Map(categories.map(({id, name}) => [id, name]));
    const profileElementsById = new Map(findElements('profile').map((element) => [element.id, element]));
    const entries = findElements('selectionEntry').map((element) => readEntry(element, categoryNamesById, profileElementsById));
    const forces = findElements('forceEntry').map((element) => readForce(element, categoryNamesById));
    return {categories, entries: entries.filter(({profiles}) => profiles.length > 0), forces};
}
