import X from 'lucide-react-native/icons/x';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from 'app/components/IconButton';
import {getItemName} from '../describeRoster';
import {RosterItemRow} from '../parts/RosterItemRow';

/** A RosterItemRow with a remove button. */
export const EditorRow = memo(function EditorRowContent({item, onRemove, ...rowProps}) {
    const {t} = useTranslation('rosters');
    const removeButton = <IconButton icon={X} color="textSecondary" label={t('editor.remove', {name: getItemName(item, t)})} onPress={() => onRemove(item)} />;

    return <RosterItemRow item={item} trailingControl={removeButton} {...rowProps} />;
});
