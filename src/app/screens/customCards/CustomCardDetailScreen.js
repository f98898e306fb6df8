import PencilLine from 'lucide-react-native/icons/pencil-line';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Button} from 'app/components/Button';
import {Screen} from 'app/components/Screen';
import {ScreenFooter} from 'app/components/ScreenFooter';
import {UnavailableScreen} from 'app/components/UnavailableScreen';
import {AddToRosterButton} from 'app/screens/rosters/cardDetail/AddToRosterButton';
import {RostersWithCardSection} from 'app/screens/rosters/cardDetail/RostersWithCardSection';
import {selectCatalog} from 'app/store/catalogSlice';
import {selectCustomEntriesById} from 'app/store/customCardSelectors';
import {createCustomEntry} from 'core/customCard/customEntries';
import {CustomCardView} from './CustomCardView';

/** The player's own card is read from the store and has actions. Another player's is shown as `customCard` holds it. */
export function CustomCardDetailScreen({customCard, onBack, onEditCard, onOpenAffiliation, onOpenRoster}) {
    const {t} = useTranslation('customCards');
    const catalog = useSelector(selectCatalog);
    const ownEntry = useSelector((state) => selectCustomEntriesById(state).get(customCard.id));
    const [isOwnCard] = useState(Boolean(ownEntry));

    if (isOwnCard && !ownEntry) {
        return <UnavailableScreen title={t('detail.deletedTitle')} message={t('detail.deletedMessage')} onBack={onBack} />;
    }
    return (
        <Screen hasTopInset={false}>
            <CustomCardView
                entry={ownEntry ?? createCustomEntry(customCard, catalog)}
                hasBottomInset={!ownEntry}
                onBack={onBack}
                onOpenAffiliation={onOpenAffiliation}>
                {ownEntry && <RostersWithCardSection entry={ownEntry} onOpenRoster={onOpenRoster} />}
            </CustomCardView>
            {ownEntry && (
                <ScreenFooter style={styles.footer}>
                    <Button variant="secondary" icon={PencilLine} label={t('detail.edit')} onPress={() => onEditCard(customCard.id)} style={styles.action} />
                    <AddToRosterButton entry={ownEntry} onOpenRoster={onOpenRoster} style={styles.action} />
                </ScreenFooter>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    footer: {flexDirection: 'row', flexWrap: 'wrap'},
    action: {flexGrow: 1},
});
