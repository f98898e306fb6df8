import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {selectGlossaryIndex} from 'app/store/cardSelectors';
import {findKeywordTermId} from 'core/cardText/keywords';
import {Chip} from '../Chip';
import {ChipGroup} from '../ChipGroup';
import {useOpenGlossaryTerm} from '../glossary/GlossaryContext';
import {Section} from '../Section';
import {Span} from '../Span';

/** A keyword that the glossary defines is underlined and opens its definition. */
export function KeywordSection({keywords, sideName}) {
    const {t} = useTranslation('cards');
    const glossaryIndex = useSelector(selectGlossaryIndex);
    const openGlossaryTerm = useOpenGlossaryTerm();

    function renderKeyword({keyword, isExclusive}, index) {
        const termId = findKeywordTermId(keyword, glossaryIndex);
        const label = (
            <>
                <Span style={termId && styles.definedKeyword}>{keyword}</Span>
                {isExclusive && <Span color="warning">{` · ${t(`side.only.${sideName}`)}`}</Span>}
            </>
        );

        return <Chip key={index} label={label} onPress={termId ? () => openGlossaryTerm(termId) : undefined} />;
    }

    if (keywords.length === 0) {
        return null;
    }
    return (
        <Section title={t('keywords')}>
            <ChipGroup style={styles.chips}>{keywords.map(renderKeyword)}</ChipGroup>
        </Section>
    );
}

const styles = StyleSheet.create({
    // Cancels the padding of the chips' touch targets.
    chips: {marginVertical: -5},
    definedKeyword: {textDecorationLine: 'underline'},
});
