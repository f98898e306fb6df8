import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Layers from 'lucide-react-native/icons/layers';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useBackHandler} from 'app/hooks/useBackHandler';
import {formatNames} from 'app/i18n/formatNames';
import {selectCardsMentioningTerm} from 'app/store/cardSelectors';
import {selectCatalog} from 'app/store/catalogSlice';
import {formatRulesLocation, resolveTermRule} from 'core/rules/resolveRulesLink';
import {CardText} from '../cardText/CardText';
import {IconButton} from '../IconButton';
import {IconTile} from '../IconTile';
import {ListRow} from '../ListRow';
import {Panel} from '../Panel';
import {Text} from '../Text';

/** The content of the glossary sheet. `onBack` is set when the term was opened from another definition. */
export function GlossaryDefinition({glossaryTerm, onBack, onOpenRule, onOpenMentions}) {
    const {t} = useTranslation('cards');
    const rulesLocation = resolveTermRule(glossaryTerm, useSelector(selectCatalog));
    const mentioningCards = useSelector((state) => selectCardsMentioningTerm(state, glossaryTerm.id));
    const hasMentions = mentioningCards.length > 0;

    useBackHandler(onBack !== undefined, onBack);

    return (
        <>
            <View style={styles.header}>
                {onBack && <IconButton icon={ChevronLeft} variant="raised" label={t('common:back')} onPress={onBack} />}
                <View style={styles.titles}>
                    <Text variant="sectionLabel" color="textSecondary">
                        {t('glossary.title')}
                    </Text>
                    <Text role="heading" aria-live="polite" variant="heading">
                        {glossaryTerm.term}
                    </Text>
                </View>
            </View>
            <CardText text={glossaryTerm.body} excludedTermId={glossaryTerm.id} variant="reader" />
            {(rulesLocation !== null || hasMentions) && (
                <Panel>
                    {rulesLocation && (
                        <ListRow
                            title={t('glossary.readRule')}
                            subtitle={formatRulesLocation(rulesLocation)}
                            leading={<IconTile icon={BookOpen} />}
                            hasChevron
                            onPress={() => onOpenRule({documentId: rulesLocation.documentId, headingSlug: rulesLocation.headingSlug})}
                        />
                    )}
                    {hasMentions && (
                        <ListRow
                            title={t('glossary.mentionCount', {count: mentioningCards.length, term: glossaryTerm.term})}
                            subtitle={formatNames(mentioningCards, t)}
                            leading={<IconTile icon={Layers} />}
                            hasChevron
                            onPress={onOpenMentions}
                        />
                    )}
                </Panel>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    header: {flexDirection: 'row', alignItems: 'center', gap: 10},
    titles: {flex: 1, gap: 2},
});
