import {createInstance} from 'i18next';
import account from './en/account.json';
import cards from './en/cards.json';
import catalog from './en/catalog.json';
import collection from './en/collection.json';
import common from './en/common.json';
import customCards from './en/customCards.json';
import rosters from './en/rosters.json';
import rules from './en/rules.json';
import sharing from './en/sharing.json';

export const i18n = createInstance();

i18n.init({
    lng: 'en',
    resources: {en: {account, cards, catalog, collection, common, customCards, rosters, rules, sharing}},
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: {escapeValue: false},
});
