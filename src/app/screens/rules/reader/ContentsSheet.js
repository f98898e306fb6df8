import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Sheet} from 'app/components/Sheet';
import {TextButton} from 'app/components/TextButton';
import {selectChapterNumber} from 'app/store/rulesSelectors';
import {parseRulesDocument} from 'core/rules/parseRulesDocument';
import {ContentsRow} from './ContentsRow';

/** Where a long list puts the current heading, as a share of the window's height. */
const CURRENT_ROW_FRACTION = 0.3;
/** A row above this share of the window's height is in view without scrolling. */
const MAX_VISIBLE_FRACTION = 0.6;

export function ContentsSheet({isOpen, rulesDocument, currentSection, onSelect, onClose}) {
    const {t} = useTranslation('rules');
    const {height: windowHeight} = useWindowDimensions();
    const chapterNumber = useSelector((state) => selectChapterNumber(state, rulesDocument));
    const scrollRef = useRef(null);
    const currentRowTopRef = useRef(0);
    const sections = parseRulesDocument(rulesDocument).sections.filter(({blocks}) => blocks.length > 0);

    function handleCurrentRowLayout({nativeEvent}) {
        currentRowTopRef.current = nativeEvent.layout.y;
    }

    function scrollToCurrentRow() {
        if (currentRowTopRef.current > windowHeight * MAX_VISIBLE_FRACTION) {
            scrollRef.current?.scrollTo({y: currentRowTopRef.current - windowHeight * CURRENT_ROW_FRACTION, animated: false});
        }
    }

    const renderRow = (section) => (
        <ContentsRow
            key={section.firstBlockIndex}
            documentId={rulesDocument.id}
            chapterNumber={chapterNumber}
            section={section}
            isCurrent={section === currentSection}
            onLayout={section === currentSection ? handleCurrentRowLayout : undefined}
            onPress={() => onSelect(section)}
        />
    );

    return (
        <Sheet
            isOpen={isOpen}
            title={t('reader.contents')}
            headerAction={<TextButton label={t('common:close')} onPress={onClose} />}
            scrollRef={scrollRef}
            onOpened={scrollToCurrentRow}
            onClose={onClose}>
            <View>{isOpen && sections.map(renderRow)}</View>
        </Sheet>
    );
}
