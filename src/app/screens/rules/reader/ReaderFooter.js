import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {ListRow} from 'app/components/ListRow';
import {Panel} from 'app/components/Panel';
import {selectRulebook} from 'app/store/rulesSelectors';
import {SCREEN_MARGIN} from 'app/theme/tokens';
import {getAdjacentDocuments, getChapterNumber} from 'core/rules/rulebook';

export function ReaderFooter({rulesDocument, hasBottomInset, onOpenRule}) {
    const {t} = useTranslation('rules');
    const insets = useSafeAreaInsets();
    const rulebook = useSelector(selectRulebook);
    const {previousDocument, nextDocument} = getAdjacentDocuments(rulebook, rulesDocument);

    function renderLink(linkedDocument, titleKey) {
        const chapterNumber = getChapterNumber(rulebook, linkedDocument);
        return (
            <ListRow
                title={t(titleKey, {title: linkedDocument.title})}
                subtitle={chapterNumber ? t('reader.chapter', {number: chapterNumber}) : t('search.types.cheatsheet')}
                hasChevron
                onPress={() => onOpenRule({documentId: linkedDocument.id, headingSlug: null})}
            />
        );
    }

    return (
        <View style={[styles.footer, hasBottomInset && {marginBottom: insets.bottom}]}>
            {(previousDocument || nextDocument) && (
                <Panel>
                    {nextDocument && renderLink(nextDocument, 'reader.next')}
                    {previousDocument && renderLink(previousDocument, 'reader.previous')}
                </Panel>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    footer: {padding: SCREEN_MARGIN, paddingTop: 8},
});
