import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {IconTile} from 'app/components/IconTile';
import {ListRow} from 'app/components/ListRow';
import {Panel} from 'app/components/Panel';
import {Sheet} from 'app/components/Sheet';
import {Text} from 'app/components/Text';
import {TextButton} from 'app/components/TextButton';
import {selectHiddenAuthorNames} from 'app/store/moderationSlice';
import {useAuthorHiding} from './useAuthorHiding';

/** Lists the hidden authors. Unhiding the last one closes it. */
export function HiddenAuthorsSheet({isOpen, onClose}) {
    const {t} = useTranslation('sharing');
    const authorNames = useSelector(selectHiddenAuthorNames);
    const {unhideAuthor} = useAuthorHiding();

    function handleUnhidePress(name) {
        if (authorNames.length === 1) {
            onClose();
        }
        unhideAuthor(name);
    }

    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={t('hiddenAuthors.title')} headerAction={<TextButton label={t('common:done')} onPress={onClose} />}>
            <Text color="textSecondary">{t('hiddenAuthors.message')}</Text>
            <Panel>
                {authorNames.map((name) => (
                    <ListRow
                        key={name}
                        leading={<IconTile icon={UserRound} color="textSecondary" />}
                        title={name}
                        trailingControl={
                            <TextButton
                                label={t('hiddenAuthors.unhide')}
                                aria-label={t('hiddenAuthors.unhideLabel', {name})}
                                onPress={() => handleUnhidePress(name)}
                                style={styles.unhideButton}
                            />
                        }
                    />
                ))}
            </Panel>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    unhideButton: {paddingHorizontal: 10},
});
