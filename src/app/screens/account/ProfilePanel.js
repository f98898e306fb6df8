import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from 'app/components/Button';
import {Dialog} from 'app/components/Dialog';
import {Panel} from 'app/components/Panel';
import {Text} from 'app/components/Text';
import {TextButton} from 'app/components/TextButton';
import {useIsNarrow} from 'app/hooks/useIsNarrow';
import {useShowToast} from 'app/providers/ToastProvider';
import {createStylesHook} from 'app/theme/createStylesHook';
import {GAP} from 'app/theme/tokens';
import {Avatar} from './Avatar';
import {DisplayNameForm} from './DisplayNameForm';

export function ProfilePanel({user: {displayName, email}}) {
    const {t} = useTranslation('account');
    const styles = useStyles();
    const showToast = useShowToast();
    const nameVariant = useIsNarrow() ? 'rowTitle' : 'heading';
    const [isEditing, setIsEditing] = useState(false);

    const handleClose = () => setIsEditing(false);

    function handleSave() {
        handleClose();
        showToast({message: t('displayName.saved')});
    }

    return (
        <Panel isPadded style={styles.panel}>
            <Avatar displayName={displayName} size={56} />
            <View style={styles.texts}>
                <Text variant={nameVariant}>{displayName}</Text>
                <Text variant="caption" color="textSecondary" maxScale={1.5} numberOfLines={1} ellipsizeMode="middle">
                    {email}
                </Text>
            </View>
            <TextButton label={t('displayName.edit')} aria-label={t('displayName.editLabel')} onPress={() => setIsEditing(true)} style={styles.editButton} />
            <Dialog isOpen={isEditing} title={t('displayName.title')} message={t('displayName.message')} onClose={handleClose}>
                <DisplayNameForm displayName={displayName} onSave={handleSave} />
                <Button variant="secondary" label={t('common:cancel')} onPress={handleClose} />
            </Dialog>
        </Panel>
    );
}

const useStyles = createStylesHook(({isLargeText}) => ({
    panel: isLargeText ? {gap: 8} : {flexDirection: 'row', alignItems: 'center', gap: GAP},
    texts: isLargeText ? {} : {flex: 1},
    editButton: isLargeText ? {position: 'absolute', top: 20, right: 14} : {alignItems: 'flex-end'},
}));
