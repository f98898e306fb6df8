import Bug from 'lucide-react-native/icons/bug';
import Cloud from 'lucide-react-native/icons/cloud';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from 'app/components/Button';
import {IconTile} from 'app/components/IconTile';
import {Panel} from 'app/components/Panel';
import {Screen} from 'app/components/Screen';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {StackHeader} from 'app/components/StackHeader';
import {Text} from 'app/components/Text';
import {GAP} from 'app/theme/tokens';
import {useOpenPrivacyPolicy} from './useOpenPrivacyPolicy';

const TOPIC_ICONS = {phone: Smartphone, account: Cloud, others: Eye, crashes: Bug, deletion: Trash};

export function PrivacyScreen({onBack}) {
    const {t} = useTranslation('account');
    const openPrivacyPolicy = useOpenPrivacyPolicy();

    const renderTopic = ([topic, icon]) => (
        <Panel key={topic} isPadded style={styles.panel}>
            <View style={styles.header}>
                <IconTile icon={icon} />
                <Text role="heading" variant="rowTitle" style={styles.title}>
                    {t(`privacy.${topic}.title`)}
                </Text>
            </View>
            <Text color="textSecondary">{t(`privacy.${topic}.body`)}</Text>
        </Panel>
    );

    return (
        <Screen>
            <StackHeader title={t('privacy.title')} onBack={onBack} />
            <ScreenScrollView hasBottomInset>
                <Text variant="reader">{t('privacy.summary')}</Text>
                <Button role="link" variant="secondary" icon={ExternalLink} label={t('privacy.openPolicy')} onPress={openPrivacyPolicy} />
                {Object.entries(TOPIC_ICONS).map(renderTopic)}
            </ScreenScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    panel: {gap: 10},
    header: {flexDirection: 'row', alignItems: 'center', gap: GAP},
    title: {flex: 1},
});
