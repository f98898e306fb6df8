import {useTranslation} from 'react-i18next';
import {CheckMark} from 'app/components/CheckMark';
import {EntryRow} from 'app/components/EntryRow';
import {Panel} from 'app/components/Panel';
import {Section} from 'app/components/Section';
import {ROSTER_ARTWORK_SIZE} from '../parts/RosterItemRow';
import {ImportQuestion} from './ImportQuestion';

/** The lines that fit several cards, as questions, and then those that fit one card approximately, as checkboxes. */
export function UncertainItems({items, choices, onChoose}) {
    const {t} = useTranslation('rosters');
    const uncertainItems = items.map((item, index) => ({...item, index})).filter(({isCertain}) => !isCertain);
    const ambiguousItems = uncertainItems.filter(({candidates}) => candidates.length > 1);
    const approximateItems = uncertainItems.filter(({candidates}) => candidates.length === 1);

    function renderApproximateItem({index, sourceText, candidates: [entry]}) {
        const isChecked = choices[index] !== null;
        return (
            <EntryRow
                key={index}
                entry={entry}
                artworkSize={ROSTER_ARTWORK_SIZE}
                subtitle={t('import.source', {text: sourceText})}
                subtitleLineCount={6}
                role="checkbox"
                aria-checked={isChecked}
                trailing={<CheckMark isChecked={isChecked} />}
                onPress={() => onChoose(index, isChecked ? null : entry.key)}
            />
        );
    }

    return (
        <>
            {ambiguousItems.map((item) => (
                <ImportQuestion key={item.index} item={item} choice={choices[item.index]} onChoose={(choice) => onChoose(item.index, choice)} />
            ))}
            {approximateItems.length > 0 && (
                <Section title={t('import.confirm')} detail={t('import.confirmHint')}>
                    <Panel>{approximateItems.map(renderApproximateItem)}</Panel>
                </Section>
            )}
        </>
    );
}
