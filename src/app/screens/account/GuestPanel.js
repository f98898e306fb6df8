import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Package from 'lucide-react-native/icons/package';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {RayBurst} from 'app/components/art/RayBurst';
import {Button} from 'app/components/Button';
import {Icon} from 'app/components/Icon';
import {Panel} from 'app/components/Panel';
import {Text} from 'app/components/Text';
import {openSignInPrompt} from 'app/store/signInPromptSlice';
import {GAP} from 'app/theme/tokens';
import {ART_COLORS} from 'server/domain/artColors';

const BENEFIT_ICONS = {sync: CloudCheck, share: Share2, collect: Package};

export function GuestPanel() {
    const {t} = useTranslation('account');
    const dispatch = useDispatch();

    const renderBenefit = ([name, icon]) => (
        <View key={name} style={styles.benefit}>
            <Icon icon={icon} color="link" />
            <Text style={styles.benefitText}>{t(`guest.benefits.${name}`)}</Text>
        </View>
    );

    return (
        <Panel>
            <View style={styles.hero}>
                <RayBurst color={ART_COLORS.blue} />
                <Text role="heading" variant="screenTitle" color="onArt" style={styles.title}>
                    {t('guest.title')}
                </Text>
            </View>
            <View style={styles.body}>
                {Object.entries(BENEFIT_ICONS).map(renderBenefit)}
                <Button label={t('signIn.open')} onPress={() => dispatch(openSignInPrompt())} style={styles.button} />
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    hero: {overflow: 'hidden'},
    title: {marginHorizontal: 16, marginVertical: 28, textAlign: 'center'},
    body: {padding: 16, gap: 10},
    benefit: {flexDirection: 'row', alignItems: 'center', gap: GAP},
    benefitText: {flex: 1},
    button: {marginTop: 6},
});
