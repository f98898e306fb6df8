import {NavigationContainerRefContext, useNavigation} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import {useContext, useMemo} from 'react';

/** Returns the stable navigation callbacks that routes pass to their screens. */
export function useLinks() {
    const navigation = useNavigation();
    const navigationContainer = useContext(NavigationContainerRefContext);
    return useMemo(() => createLinks(navigation, navigationContainer), [navigation, navigationContainer]);
}

function createLinks(navigation, navigationContainer) {
    /** Ignores the second tap of a double tap, which reaches this screen if it lands before the pushed one has mounted. */
    function pushScreen(name, params) {
        const currentRoute = navigationContainer.getCurrentRoute();
        const isRepeated = !navigation.isFocused() && currentRoute.name === name && isEqual(currentRoute.params, params);
        if (!isRepeated) {
            navigation.push(name, params);
        }
    }

    /** `cardIds` is the list that the card was opened from, which Card Detail swipes through. */
    const openCard = (cardId, cardIds) => pushScreen('CardDetail', {cardId, cardIds});

    /** `listedEntries` is the list that the entry was opened from. */
    function openEntry(entry, listedEntries = []) {
        if (entry.isCustom) {
            pushScreen('CustomCardDetail', {customCard: entry.customCard});
        } else if (entry.type === 'boxSet') {
            pushScreen('BoxSetDetail', {boxSetId: entry.id});
        } else if (entry.type === 'miniature') {
            pushScreen('MiniatureDetail', {miniatureId: entry.id});
        } else if (!entry.cardId) {
            pushScreen('CardDetail', {characterId: entry.id});
        } else {
            openCard(entry.cardId, listedEntries.map(({cardId}) => cardId).filter(Boolean));
        }
    }

    return {
        createCustomCard: (sourceCardId) => pushScreen('CustomCardEditor', {sourceCardId}),
        editCustomCard: (customCardId) => pushScreen('CustomCardEditor', {customCardId}),
        goBack: () => navigation.goBack(),
        openAffiliation: (affiliationId) => pushScreen('AffiliationDetail', {affiliationId}),
        openAffiliationProgress: () => pushScreen('AffiliationProgress'),
        openCard,
        openCardErrata: (cardId, cardIds) => pushScreen('CardDetail', {cardId, cardIds, initialSection: 'errata'}),
        openCollection: () => navigation.navigate('Tabs', {screen: 'Collection'}, {pop: true}),
        openCustomCardPreview: (customCard) => pushScreen('CustomCardPreview', {customCard}),
        openCustomCards: () => pushScreen('CustomCards'),
        openEntry,
        openRoster: (rosterId) => pushScreen('RosterEditor', {rosterId}),
        /** `target` is `{documentId}` and the position in it. */
        openRule: (target) => pushScreen('RulesReader', target),
        openSharedRoster: (slug) => pushScreen('RosterViewer', {slug}),
        openSquadPlanner: (rosterId) => pushScreen('SquadPlanner', {rosterId}),
        openTermMentions: (termId) => pushScreen('TermMentions', {termId}),
        openWhatChanged: () => pushScreen('WhatChanged'),
    };
}
