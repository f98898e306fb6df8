import truncate from 'lodash/truncate';
import Search from 'lucide-react-native/icons/search';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {IconTile} from 'app/components/IconTile';
import {ListRow} from 'app/components/ListRow';
import {Section} from 'app/components/Section';
import {Sheet} from 'app/components/Sheet';
import {PagedPanel} from '../parts/PagedPanel';
import {CardSearch} from './CardSearch';
import {MatchRow} from './MatchRow';

const MAX_EXCERPT_LENGTH = 60;

function getExcerpt({sourceText}) {
    return truncate(sourceText, {length: MAX_EXCERPT_LENGTH, omission: '…'});
}

/** The lines that match no card, such as a nickname. The player can search for the card of each. */
export function UnknownNames({items, choices, onChoose}) {
    const {t} = useTranslation('rosters');
    const [searchedItem, setSearchedItem] = useState(null);
    const inputRef = useRef(null);

    function closeSearch() {
        Keyboard.dismiss();
        setSearchedItem(null);
    }

    function handleResultPress(entry) {
        onChoose(searchedItem.index, entry);
        closeSearch();
    }

    function renderRow(item) {
        const {index, sourceText} = item;
        return choices[index] ? (
            <MatchRow key={index} isChecked entry={choices[index]} sourceText={sourceText} onChoose={(choice) => onChoose(index, choice)} />
        ) : (
            <ListRow
                key={index}
                hasChevron
                leading={<IconTile icon={Search} color="warning" />}
                title={t('import.quotedText', {text: getExcerpt(item)})}
                subtitle={t('import.findCard')}
                subtitleLineCount={4}
                onPress={() => setSearchedItem(item)}
            />
        );
    }

    return (
        <Section title={t('import.unknown')}>
            <PagedPanel items={items} renderRow={renderRow} />
            <Sheet
                isOpen={searchedItem !== null}
                title={searchedItem && t('import.question', {text: getExcerpt(searchedItem)})}
                onOpened={() => inputRef.current?.focus()}
                onClose={closeSearch}>
                <CardSearch inputRef={inputRef} onChoose={handleResultPress} />
            </Sheet>
        </Section>
    );
}
