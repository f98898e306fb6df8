import PencilLine from 'lucide-react-native/icons/pencil-line';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from 'app/components/Button';
import {Screen} from 'app/components/Screen';
import {ScreenFooter} from 'app/components/ScreenFooter';
import {selectCatalog} from 'app/store/catalogSlice';
import {createCustomEntry} from 'core/customCard/customEntries';
import {CustomCardView} from './CustomCardView';

/** Shows the editor's unsaved `customCard` in full. */
export function CustomCardPreviewScreen({customCard, onBack, onOpenAffiliation}) {
    const {t} = useTranslation('customCards');
    const entry = createCustomEntry(customCard, useSelector(selectCatalog));

    return (
        <Screen hasTopInset={false}>
            <CustomCardView entry={entry} onBack={onBack} onOpenAffiliation={onOpenAffiliation} />
            <ScreenFooter>
                <Button icon={PencilLine} label={t('detail.backToEditor')} onPress={onBack} />
            </ScreenFooter>
        </Screen>
    );
}
