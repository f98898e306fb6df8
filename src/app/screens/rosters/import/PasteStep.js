import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Button} from 'app/components/Button';
import {ScreenFooter} from 'app/components/ScreenFooter';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {Text} from 'app/components/Text';
import {TextField} from 'app/components/TextField';
import {useServices} from 'app/providers/ServicesContext';
import {countCodePoints, MAX_PASTED_ROSTER_LENGTH} from 'server/domain/limits';

/** Leaves the whole field visible above the keyboard. */
const HEIGHT_PER_WINDOW_HEIGHT = 0.28;

export function PasteStep({text, onChangeText, onReview}) {
    const {t} = useTranslation('rosters');
    const {clipboard} = useServices();
    const inputHeight = Math.round(useWindowDimensions().height * HEIGHT_PER_WINDOW_HEIGHT);
    const [actionErrorCode, setActionErrorCode] = useState(null);
    const length = countCodePoints(text);
    const isTooLong = length > MAX_PASTED_ROSTER_LENGTH;
    const errorCode = isTooLong ? 'tooLong' : actionErrorCode;

    function handleTextChange(newText) {
        setActionErrorCode(null);
        onChangeText(newText);
    }

    /** Appends, so that text that was already typed is not lost. */
    async function pasteClipboard() {
        const clipboardText = await clipboard.getText();
        if (clipboardText.trim() === '') {
            setActionErrorCode('emptyClipboard');
        } else {
            handleTextChange(text.trim() === '' ? clipboardText : `${text}\n${clipboardText}`);
        }
    }

    function handleReviewPress() {
        if (text.trim() === '') {
            setActionErrorCode('empty');
        } else {
            onReview();
        }
    }

    return (
        <>
            <ScreenScrollView keyboardDismissMode="on-drag">
                <TextField
                    multiline
                    label={t('import.field')}
                    placeholder={t('import.placeholder')}
                    action={text === '' ? undefined : {label: t('import.clear'), onPress: () => handleTextChange('')}}
                    error={errorCode && t(`import.errors.${errorCode}`, {length, limit: MAX_PASTED_ROSTER_LENGTH})}
                    value={text}
                    onChangeText={handleTextChange}
                    autoCapitalize="none"
                    autoComplete="off"
                    autoCorrect={false}
                    inputStyle={{height: inputHeight}}
                />
                <Text color="textSecondary">{t('import.hint')}</Text>
            </ScreenScrollView>
            <ScreenFooter style={styles.footer}>
                <Button variant="secondary" icon={ClipboardPaste} label={t('import.paste')} onPress={pasteClipboard} style={styles.action} />
                <Button label={t('import.review')} isDisabled={isTooLong} onPress={handleReviewPress} style={styles.action} />
            </ScreenFooter>
        </>
    );
}

const styles = StyleSheet.create({
    footer: {flexDirection: 'row'},
    action: {flex: 1},
});
