import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppLogo} from 'app/components/art/AppLogo';
import {Screen} from 'app/components/Screen';

export function LaunchScreen() {
    const {t} = useTranslation();

    return (
        <Screen hasTopInset={false}>
            <View accessible role="progressbar" aria-label={t('loading')} style={styles.content}>
                <AppLogo size={96} />
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
