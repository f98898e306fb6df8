import Ban from 'lucide-react-native/icons/ban';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {EntryRow} from 'app/components/EntryRow';
import {IconTile} from 'app/components/IconTile';
import {ListRow} from 'app/components/ListRow';
import {Panel} from 'app/components/Panel';
import {Text} from 'app/components/Text';
import {describeEntry, joinDetails} from 'app/i18n/describeEntry';
import {selectCatalog} from 'app/store/catalogSlice';
import {GAP} from 'app/theme/tokens';
import {ROSTER_ARTWORK_SIZE} from '../parts/RosterItemRow';
import {ThreatCheckMark} from '../parts/ThreatCheckMark';

function describeCandidate(entry, catalog, t) {
    const typeLabel = entry.type === 'crisis' ? describeEntry(entry, catalog, t) : t(`common:entry.types.${entry.type}`);
    return joinDetails([typeLabel, entry.row.alterEgo !== entry.name && entry.row.alterEgo]);
}

/** Asks which of an item's candidates a line means. `choice` is an entry, null for none, or undefined while unanswered. */
export function ImportQuestion({item, choice, onChoose}) {
    const {t} = useTranslation('rosters');
    const catalog = useSelector(selectCatalog);
    const question = t('import.question', {text: item.sourceText});

    const getRadioProps = (entry) => ({
        role: 'radio',
        'aria-checked': choice === entry,
        trailing: <ThreatCheckMark isRound threat={entry?.threat ?? null} isChecked={choice === entry} />,
        onPress: () => onChoose(entry),
    });

    return (
        <Panel role="radiogroup" aria-label={question}>
            <Text variant="bodyStrong" color={choice === undefined ? 'warning' : 'text'} style={styles.question}>
                {question}
            </Text>
            {item.candidates.map((entry) => (
                <EntryRow
                    key={entry.key}
                    entry={entry}
                    artworkSize={ROSTER_ARTWORK_SIZE}
                    subtitle={describeCandidate(entry, catalog, t)}
                    subtitleLineCount={4}
                    {...getRadioProps(entry)}
                />
            ))}
            <ListRow leading={<IconTile icon={Ban} color="textSecondary" />} title={t('import.leaveOut')} {...getRadioProps(null)} />
        </Panel>
    );
}

const styles = StyleSheet.create({
    question: {padding: GAP},
});
