import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GAP} from 'app/theme/tokens';
import {Icon} from './Icon';
import {Panel} from './Panel';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {TextButton} from './TextButton';
import {Touchable} from './Touchable';

/**
 * A sheet that chooses one value and closes. `options` is an array of `{value, label, description?, leading?}`.
 * Its children follow the options.
 */
export function OptionSheet({title, options, value, onChange, onClose, children, ...sheetProps}) {
    const {t} = useTranslation();

    function handleOptionPress(option) {
        onClose();
        onChange(option.value);
    }

    return (
        <Sheet title={title} headerAction={<TextButton label={t('done')} onPress={onClose} />} onClose={onClose} {...sheetProps}>
            <Panel role="radiogroup" aria-label={title}>
                {options.map((option) => (
                    <Touchable
                        key={String(option.value)}
                        role="radio"
                        aria-checked={option.value === value}
                        onPress={() => handleOptionPress(option)}
                        style={styles.option}>
                        {option.leading}
                        <View style={styles.texts}>
                            <Text variant="bodyStrong">{option.label}</Text>
                            {Boolean(option.description) && (
                                <Text variant="caption" color="textSecondary">
                                    {option.description}
                                </Text>
                            )}
                        </View>
                        {option.value === value && <Icon icon={Check} color="link" strokeWidth={3} />}
                    </Touchable>
                ))}
            </Panel>
            {children}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    option: {minHeight: 52, paddingHorizontal: 14, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: GAP},
    texts: {flex: 1},
});
