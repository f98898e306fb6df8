import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EntrySection} from 'app/components/entryDetail/EntrySection';
import {selectCatalog} from 'app/store/catalogSlice';
import {findCharactersNamedByTactic, findTacticsNamingCharacter} from 'core/catalog/characterMentions';
import {getCardBoxSets, getCharacterMiniatures} from 'core/catalog/relatedEntries';
import {RostersWithCardSection} from '../rosters/cardDetail/RostersWithCardSection';

const INITIAL_ROW_COUNT = 4;

/**
 * Links from a card to its box sets, rosters and miniatures, and between a character and the tactics that name it.
 * `entry` is undefined for a retired card, and `card` for a character without one.
 */
export const CardRelations = memo(function CardRelationsContent({entry, card, onOpenEntry, onOpenRoster}) {
    const {t} = useTranslation('cards');
    const catalog = useSelector(selectCatalog);
    const characterId = card ? card.characterId : entry.id;
    const sectionProps = {initialRowCount: INITIAL_ROW_COUNT, onOpenEntry};

    return (
        <>
            {card?.kind === 'tactic' && (
                <EntrySection title={t('related.namedCharacters')} entries={findCharactersNamedByTactic(catalog, card)} {...sectionProps} />
            )}
            <EntrySection title={t('related.boxSets')} entries={getCardBoxSets(catalog, {id: card?.id, characterId})} {...sectionProps} />
            {entry?.type === 'character' && (
                <EntrySection title={t('related.namingTactics', {name: entry.name})} entries={findTacticsNamingCharacter(catalog, entry)} {...sectionProps} />
            )}
            {entry && <RostersWithCardSection entry={entry} onOpenRoster={onOpenRoster} />}
            <EntrySection title={t('related.miniature')} entries={getCharacterMiniatures(catalog, characterId)} {...sectionProps} />
        </>
    );
});
