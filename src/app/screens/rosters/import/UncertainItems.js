import {useTranslation} from 'react-i18next';
import {Panel} from 'app/components/Panel';
import {Section} from 'app/components/Section';
import {ImportQuestion} from './ImportQuestion';
import {MatchRow} from './MatchRow';
import {UnknownNames} from './UnknownNames';

/** What the player decides: the lines that fit several cards, then those that fit none, then the close matches. */
export function UncertainItems({items, choices, onChoose}) {
    const {t} = useTranslation('rosters');
    const indexedItems = items.map((item, index) => ({...item, index}));
    const ambiguousItems = indexedItems.filter(({candidates}) => candidates.length > 1);
    const unknownItems = indexedItems.filter(({skipReason}) => skipReason === 'unknown_name');
    const closeItems = indexedItems.filter(({candidates, isCertain}) => candidates.length === 1 && !isCertain);

    const renderCloseItem = ({index, sourceText, candidates: [entry]}) => (
        <MatchRow key={index} entry={entry} sourceText={sourceText} isChecked={choices[index] !== null} onChoose={(choice) => onChoose(index, choice)} />
    );

    return (
        <>
            {ambiguousItems.map((item) => (
                <ImportQuestion key={item.index} item={item} choice={choices[item.index]} onChoose={(choice) => onChoose(item.index, choice)} />
            ))}
            {unknownItems.length > 0 && <UnknownNames items={unknownItems} choices={choices} onChoose={onChoose} />}
            {closeItems.length > 0 && (
                <Section title={t('import.confirm')} detail={t('import.confirmHint')}>
                    <Panel>{closeItems.map(renderCloseItem)}</Panel>
                </Section>
            )}
        </>
    );
}
