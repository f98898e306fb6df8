import {useTranslation} from 'react-i18next';
import {TextField} from 'app/components/TextField';
import {normalizeName} from 'core/sync/normalizeName';
import {countCodePoints, MAX_ROSTER_NAME_LENGTH} from 'server/domain/limits';

const MIN_LENGTH_FOR_COUNTER = MAX_ROSTER_NAME_LENGTH - 15;

export function RosterNameField({ref, form}) {
    const {t} = useTranslation('rosters');
    const nameLength = countCodePoints(normalizeName(form.values.name));

    return (
        <TextField
            ref={ref}
            label={t('editor.name')}
            placeholder={t('editor.namePlaceholder')}
            detail={nameLength >= MIN_LENGTH_FOR_COUNTER && `${nameLength}/${MAX_ROSTER_NAME_LENGTH}`}
            error={form.nameErrorCode && t(`editor.${form.nameErrorCode}`, {limit: MAX_ROSTER_NAME_LENGTH})}
            value={form.values.name}
            onChangeText={(name) => form.setField('name', name)}
            autoComplete="off"
            enterKeyHint="done"
        />
    );
}
