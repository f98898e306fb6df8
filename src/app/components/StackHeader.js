import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from './IconButton';
import {Text} from './Text';

export const STACK_HEADER_HEIGHT = 56;

/** The header of a pushed screen (`onBack`) or of a modal one (`onClose`). Its children are the actions at the right. */
export function StackHeader({title, onBack, onClose, children}) {
    const {t} = useTranslation();

    return (
        <View style={styles.header}>
            {onBack && <IconButton icon={ChevronLeft} iconSize={26} label={t('back')} onPress={onBack} />}
            {onClose && <IconButton icon={X} iconSize={26} label={t('close')} onPress={onClose} />}
            <View style={styles.title}>
                {Boolean(title) && (
                    <Text role="heading" variant="heading" maxScale={1.3} numberOfLines={1}>
                        {title}
                    </Text>
                )}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {height: STACK_HEADER_HEIGHT, paddingLeft: 4, paddingRight: 8, flexDirection: 'row', alignItems: 'center'},
    title: {flex: 1, paddingHorizontal: 4},
});
