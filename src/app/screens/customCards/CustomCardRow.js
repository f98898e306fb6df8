import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EntryResultRow} from 'app/components/search/EntryResultRow';
import {Span} from 'app/components/Span';
import {selectCustomCardStatus} from 'app/store/customCardSelectors';
import {getPreviewName} from './previewContent';

const COLORS_BY_STATUS = {draft: 'link', unsaved: 'link', local: 'textSecondary', conflict: 'error'};

/** A card with one of these statuses needs saving, so its row opens the editor instead of the card. */
const EDITOR_STATUSES = ['draft', 'unsaved', 'conflict'];

export const CustomCardRow = memo(function CustomCardRowContent({entry, queryText, onOpenEntry, onEditCard}) {
    const {t} = useTranslation('customCards');
    const status = useSelector((state) => selectCustomCardStatus(state, entry.id));

    return (
        <EntryResultRow
            entry={entry}
            queryText={queryText}
            {...(status === 'draft' && {title: getPreviewName(entry.name, t)})}
            {...(status !== 'synced' && {subtitle: <Span color={COLORS_BY_STATUS[status]}>{t(`list.${status}`)}</Span>})}
            onPress={() => (EDITOR_STATUSES.includes(status) ? onEditCard(entry.id) : onOpenEntry(entry))}
        />
    );
});
