import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'app/components/Text';
import {TextButton} from 'app/components/TextButton';
import {useServices} from 'app/providers/ServicesContext';
import {createStylesHook} from 'app/theme/createStylesHook';

export function AboutLinks({onOpenPrivacy, onOpenCredits}) {
    const {t} = useTranslation('account');
    const {appVersion} = useServices();
    const styles = useStyles();

    return (
        <View style={styles.row}>
            <Text variant="caption" color="textSecondary" maxScale={1.5}>
                {t('about.version', {version: appVersion})}
            </Text>
            <View style={styles.separator} />
            <TextButton role="link" variant="captionStrong" color="textSecondary" label={t('privacy.title')} onPress={onOpenPrivacy} />
            <View style={styles.separator} />
            <TextButton role="link" variant="captionStrong" color="textSecondary" label={t('credits.title')} onPress={onOpenCredits} />
        </View>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    row: {marginTop: -8, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', columnGap: 8},
    separator: {width: 3, height: 3, borderRadius: 1.5, backgroundColor: colors.textSecondary},
}));
