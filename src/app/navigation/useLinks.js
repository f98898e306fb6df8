import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';

/** Returns the stable navigation callbacks that routes pass to their screens. */
export function useLinks() {
    const navigation = useNavigation();
    return useMemo(() => createLinks(navigation), [navigation]);
}

function createLinks(navigation) {
    /** `cardIds` is the list that the card was opened from, which Card Detail swipes through. */
    const openCard = (cardId, cardIds) => navigation.push('CardDetail', {cardId, cardIds});

    /** `listedEntries` is the list that the entry was opened from. */
    function openEntry(entry, listedEntries = []) {
        if (entry.isCustom) {
            navigation.push('CustomCardDetail', {customCard: entry.customCard});
        } else if (entry.type === 'boxSet') {
            navigation.push('BoxSetDetail', {boxSetId: entry.id});
        } else if (entry.type === 'miniature') {
            navigation.push('MiniatureDetail', {miniatureId: entry.id});
        } else {
            openCard(entry.cardId, listedEntries.map(({cardId}) => cardId).filter(Boolean));
        }
    }

    return {
        createCustomCard: (sourceCardId) => navigation.push('CustomCardEditor', {sourceCardId}),
        editCustomCard: (customCardId) => navigation.push('CustomCardEditor', {customCardId}),
        goBack: () => navigation.goBack(),
        openAffiliation: (affiliationId) => navigation.push('AffiliationDetail', {affiliationId}),
        openCard,
        openCardErrata: (cardId, cardIds) => navigation.push('CardDetail', {cardId, cardIds, initialSection: 'errata'}),
        openCollection: () => navigation.navigate('Tabs', {screen: 'Collection'}, {pop: true}),
        openCustomCards: () => navigation.push('CustomCards'),
        openEntry,
        openRoster: (rosterId) => navigation.push('RosterEditor', {rosterId}),
        /** `target` is `{documentId}` and the position in it. */
        openRule: (target) => navigation.push('RulesReader', target),
        openSharedRoster: (slug) => navigation.push('RosterViewer', {slug}),
        openSquadPlanner: (rosterId) => navigation.push('SquadPlanner', {rosterId}),
        openWhatChanged: () => navigation.push('WhatChanged'),
    };
}
