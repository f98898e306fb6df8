import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'app/components/Text';
import {createRulesLocation} from 'core/rules/resolveRulesLink';
import {BookmarkButton} from '../bookmarks/BookmarkButton';
import {BlockContext, DocumentContext} from './markdownContexts';
import {MarkdownText} from './MarkdownText';

/** Indexed by a section's `depth`. The last element serves every deeper heading. */
const TEXT_PROPS_BY_KIND = {
    rules: [{variant: 'screenTitle', color: 'link'}, {variant: 'screenTitle'}, {variant: 'heading'}, {variant: 'rowTitle', color: 'textSecondary'}],
    cheatsheet: [{variant: 'heading'}, {variant: 'sectionLabel', color: 'textSecondary'}, {variant: 'bodyStrong'}],
};

export function MarkdownHeading({node}) {
    const {t} = useTranslation('rules');
    const {rulesDocument, chapterNumber} = useContext(DocumentContext);
    const {section} = useContext(BlockContext);
    const textPropsByDepth = TEXT_PROPS_BY_KIND[rulesDocument.kind];

    return (
        <>
            {chapterNumber !== null && section.number !== null && (
                <Text variant="sectionLabel" color="textSecondary">
                    {t('reader.section', {number: `${chapterNumber}.${section.number}`})}
                </Text>
            )}
            <View style={styles.row}>
                <View style={styles.title}>
                    <MarkdownText node={node} role="heading" {...textPropsByDepth[Math.min(section.depth, textPropsByDepth.length - 1)]} />
                </View>
                <BookmarkButton location={createRulesLocation(rulesDocument, section)} color="textSecondary" iconSize={18} style={styles.bookmark} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center'},
    title: {flex: 1},
    // The 44-point target extends into the block's padding instead of making the heading taller.
    bookmark: {marginVertical: -8, marginRight: -8},
});
