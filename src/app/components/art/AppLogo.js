import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ART_COLORS} from 'server/domain/artColors';
import {Initials} from './Initials';
import {RayBurst} from './RayBurst';

export function AppLogo({size}) {
    const {t} = useTranslation();

    return (
        <View aria-hidden style={[styles.logo, {width: size, height: size, borderRadius: size / 4.5}]}>
            <RayBurst color={ART_COLORS.blue} hasHalftone />
            <Initials name={t('appName')} fontSize={size * 0.66} />
        </View>
    );
}

const styles = StyleSheet.create({
    logo: {overflow: 'hidden', alignItems: 'center', justifyContent: 'center'},
});
