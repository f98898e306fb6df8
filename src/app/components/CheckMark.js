import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStylesHook} from 'app/theme/createStylesHook';
import {RADIUS} from 'app/theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';

/** The drawing of a checkbox, or with `isRound` of a radio button. The control around it carries the role and state. */
export function CheckMark({isChecked, isUnknown = false, isRound = false}) {
    const {t} = useTranslation();
    const styles = useStyles();

    return (
        <View style={[styles.box, isRound && styles.round, isChecked && styles.checked]}>
            {isChecked && <Icon icon={Check} size={18} strokeWidth={2.5} color="onAccent" />}
            {isUnknown && (
                <Text variant="captionStrong" color="textSecondary" maxScale={1}>
                    {t('unknownValue')}
                </Text>
            )}
        </View>
    );
}

const useStyles = createStylesHook(({colors}) => ({
    box: {width: 28, height: 28, borderRadius: 8, borderWidth: 2, borderColor: colors.textSecondary, alignItems: 'center', justifyContent: 'center'},
    round: {borderRadius: RADIUS.pill},
    checked: {borderColor: colors.accent, backgroundColor: colors.accent},
}));
