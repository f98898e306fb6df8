import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from 'app/components/Button';
import {useServices} from 'app/providers/ServicesContext';
import {useShowToast} from 'app/providers/ToastProvider';

export function ExportActions({title, text, copiedMessage}) {
    const {t} = useTranslation('rosters');
    const {clipboard, crashReporter, share} = useServices();
    const showToast = useShowToast();

    async function copyText() {
        await clipboard.setText(text);
        showToast({message: copiedMessage ?? t('export.copied')});
    }

    async function shareText() {
        try {
            await share.shareText({title, message: text});
        } catch (error) {
            crashReporter.reportError(error);
            showToast({tone: 'error', message: t('export.shareFailed')});
        }
    }

    return (
        <View style={styles.actions}>
            <Button variant="secondary" icon={Share} label={t('export.share')} onPress={shareText} style={styles.action} />
            <Button icon={Copy} label={t('export.copy')} onPress={copyText} style={styles.action} />
        </View>
    );
}

const styles = StyleSheet.create({
    actions: {flexDirection: 'row', gap: 10},
    action: {flex: 1},
});
