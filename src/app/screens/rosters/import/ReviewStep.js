import FileSearch from 'lucide-react-native/icons/file-search';
import Layers from 'lucide-react-native/icons/layers';
import Scale from 'lucide-react-native/icons/scale';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner} from 'app/components/Banner';
import {Button} from 'app/components/Button';
import {EmptyState} from 'app/components/EmptyState';
import {ScreenFooter} from 'app/components/ScreenFooter';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {Text} from 'app/components/Text';
import {selectCatalog} from 'app/store/catalogSlice';
import {selectCustomEntries} from 'app/store/customCardSelectors';
import {selectResolvedRoster} from 'app/store/rosterSelectors';
import {buildImportedRoster} from 'core/roster/import/buildImportedRoster';
import {readRosterText} from 'core/roster/import/readRosterText';
import {RosterCard} from '../parts/RosterCard';
import {RosterSections} from '../parts/RosterSections';
import {RosterStatusBadge} from '../parts/RosterStatusBadge';
import {SkippedItems} from './SkippedItems';
import {suggestRosterName} from './suggestRosterName';
import {UncertainItems} from './UncertainItems';

/** `onImport` receives the roster's content and its card count. */
export function ReviewStep({text, onEditText, onImport, onOpenEntry}) {
    const {t} = useTranslation('rosters');
    const catalog = useSelector(selectCatalog);
    const customEntries = useSelector(selectCustomEntries);
    const [rosterIndex, setRosterIndex] = useState(0);
    // A sync must not change how the text is read, because `rosterIndex` and `choices` refer to the result by index.
    const [readRoster] = useState(() => (index) => readRosterText(text, catalog, customEntries, index));
    const parsedText = useMemo(() => readRoster(rosterIndex), [readRoster, rosterIndex]);
    const [choices, setChoices] = useState({});
    const {content, skippedItems, unansweredCount} = useMemo(() => buildImportedRoster(parsedText, choices, catalog), [parsedText, choices, catalog]);
    const roster = useSelector((state) => selectResolvedRoster(state, content));
    const name = content.name || suggestRosterName(roster, t);
    const cardCount = roster.items.length;

    function showNextRoster() {
        setRosterIndex((rosterIndex + 1) % parsedText.rosterCount);
        setChoices({});
    }

    if (parsedText.items.every(({skipReason}) => skipReason)) {
        return (
            <ScreenScrollView hasBottomInset>
                <EmptyState
                    icon={FileSearch}
                    title={t('import.nothingTitle')}
                    message={t('import.nothingMessage')}
                    action={{label: t('import.editText'), onPress: onEditText}}
                />
                <SkippedItems skippedItems={skippedItems} />
            </ScreenScrollView>
        );
    }
    return (
        <>
            <ScreenScrollView>
                {parsedText.rosterCount > 1 && (
                    <Banner
                        icon={Layers}
                        message={t('import.severalRosters', {count: parsedText.rosterCount, position: rosterIndex + 1})}
                        actionLabel={t(rosterIndex + 1 < parsedText.rosterCount ? 'import.showNext' : 'import.showFirst')}
                        onPress={showNextRoster}
                    />
                )}
                <RosterCard
                    roster={{...roster, name}}
                    badges={<RosterStatusBadge roster={roster} />}
                    footnote={{icon: Scale, text: t('import.closestFormat', {format: roster.format.name})}}
                />
                <UncertainItems items={parsedText.items} choices={choices} onChoose={(index, choice) => setChoices({...choices, [index]: choice})} />
                <SkippedItems skippedItems={skippedItems.filter(({skipReason}) => skipReason !== 'unknown_name')} />
                <RosterSections roster={roster} onOpenEntry={onOpenEntry} />
            </ScreenScrollView>
            <ScreenFooter>
                {unansweredCount > 0 && (
                    <Text variant="captionStrong" color="warning" maxScale={1.5} style={styles.reason}>
                        {t('import.unanswered', {count: unansweredCount})}
                    </Text>
                )}
                <Button
                    label={t('import.submit', {count: cardCount})}
                    isDisabled={unansweredCount > 0 || cardCount === 0}
                    onPress={() => onImport({...content, name}, cardCount)}
                />
            </ScreenFooter>
        </>
    );
}

const styles = StyleSheet.create({
    reason: {textAlign: 'center'},
});
