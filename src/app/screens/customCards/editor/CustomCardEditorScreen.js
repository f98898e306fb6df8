import {FormikProvider} from 'formik';
import union from 'lodash/union';
import Eye from 'lucide-react-native/icons/eye';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {Button} from 'app/components/Button';
import {IconButton} from 'app/components/IconButton';
import {LeaveDialog} from 'app/components/LeaveDialog';
import {Screen} from 'app/components/Screen';
import {ScreenScrollView} from 'app/components/ScreenScrollView';
import {StackHeader} from 'app/components/StackHeader';
import {useContentWidth} from 'app/hooks/useContentWidth';
import {MAX_CUSTOM_CARD_NAME_LENGTH} from 'server/domain/limits';
import {getPreviewContent} from '../previewContent';
import {AbilityList} from './AbilityList';
import {AffiliationsField} from './AffiliationsField';
import {CardPreview} from './CardPreview';
import {DeleteCardButton} from './DeleteCardButton';
import {EditorNotices} from './EditorNotices';
import {NameField} from './NameField';
import {StatFields} from './StatFields';
import {useCustomCardForm} from './useCustomCardForm';

/** Below this width the title does not fit beside three actions. */
const MIN_WIDTH_FOR_FULL_TITLE = 375;

/** Keeps the form still while the preview above it changes height. */
const SCROLL_ANCHORING = {minIndexForVisible: 0};

/** Edits the card or draft with `customCardId`, or creates one with that id, from the catalog card `sourceCardId` if that is set. */
export function CustomCardEditorScreen({customCardId, sourceCardId, leaveGuard, onBack, onDeleted, onOpenPreview}) {
    const {t} = useTranslation('customCards');
    const {formik, content, isNewCard, isSaved, hasRestoredChanges, discardChanges} = useCustomCardForm({customCardId, sourceCardId});
    const width = useContentWidth();
    const [expandedAbilityKeys, setExpandedAbilityKeys] = useState([]);
    const previewCard = {id: customCardId, content: getPreviewContent(content, t)};

    function revealFirstError(errors) {
        const abilityIndex = errors.abilities?.findIndex(Boolean) ?? -1;
        if (errors.name) {
            formik.setStatus({fieldToFocus: 'name'});
        } else if (abilityIndex >= 0) {
            setExpandedAbilityKeys((keys) => union(keys, [formik.values.abilities[abilityIndex].key]));
            formik.setStatus({fieldToFocus: `abilities.${abilityIndex}.${errors.abilities[abilityIndex].name ? 'name' : 'text'}`});
        } else {
            Keyboard.dismiss();
        }
    }

    async function saveCard() {
        revealFirstError(await formik.validateForm());
        return formik.submitForm();
    }

    async function handleSavePress() {
        if (await saveCard()) {
            leaveGuard.leave();
        }
    }

    function openPreview() {
        Keyboard.dismiss();
        onOpenPreview(previewCard);
    }

    return (
        <Screen hasKeyboardInsets>
            <StackHeader title={t(isNewCard || width >= MIN_WIDTH_FOR_FULL_TITLE ? 'editor.title' : 'editor.shortTitle')} onBack={onBack}>
                <IconButton icon={Eye} label={t('preview.open')} onPress={openPreview} />
                <Button
                    isCompact
                    variant={isSaved ? 'secondary' : 'primary'}
                    label={t('editor.save')}
                    isDisabled={formik.isSubmitting}
                    onPress={handleSavePress}
                    style={isNewCard && styles.lastAction}
                />
                {!isNewCard && <DeleteCardButton customCardId={customCardId} onDeleted={onDeleted} />}
            </StackHeader>
            <FormikProvider value={formik}>
                <ScreenScrollView
                    hasBottomInset
                    automaticallyAdjustKeyboardInsets
                    maintainVisibleContentPosition={SCROLL_ANCHORING}
                    contentContainerStyle={styles.form}>
                    <EditorNotices customCardId={customCardId} hasRestoredChanges={hasRestoredChanges} onDraftDiscarded={leaveGuard.leave} />
                    <CardPreview customCard={previewCard} onOpenFullPreview={openPreview} />
                    <NameField name="name" label={t('editor.name')} placeholder={t('editor.namePlaceholder')} maxLength={MAX_CUSTOM_CARD_NAME_LENGTH} />
                    <AffiliationsField />
                    <StatFields />
                    <AbilityList
                        previewAbilities={previewCard.content.abilities}
                        expandedKeys={expandedAbilityKeys}
                        onExpandedKeysChange={setExpandedAbilityKeys}
                    />
                </ScreenScrollView>
            </FormikProvider>
            <LeaveDialog hasChanges={formik.dirty} leaveGuard={leaveGuard} onSave={saveCard} onDiscard={discardChanges} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    lastAction: {marginRight: 8},
    form: {paddingTop: 4},
});
