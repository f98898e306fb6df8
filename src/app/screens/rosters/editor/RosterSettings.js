import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {sortEntries} from 'core/browse/sortEntries';
import {getAffiliationColor} from 'server/domain/artColors';
import {CLASSIC_FORMAT} from 'server/domain/rosterFormats';
import {Chip} from 'app/components/Chip';
import {ChipGroup} from 'app/components/ChipGroup';
import {ColorDot} from 'app/components/ColorDot';
import {OptionSheet} from 'app/components/OptionSheet';
import {joinDetails} from 'app/i18n/describeEntry';
import {selectCatalog} from 'app/store/catalogSlice';

function listAffiliationOptions(roster, catalog, t) {
    return [null, ...sortEntries(catalog.affiliations)].map((affiliation) => {
        const memberCount = roster.sections.characters.filter(({entry}) => entry.affiliationIds.includes(affiliation?.id)).length;
        return {
            value: affiliation?.id ?? null,
            label: affiliation?.name ?? t('noAffiliation'),
            description: memberCount > 0 && t('editor.memberCount', {count: memberCount}),
            leading: <ColorDot color={getAffiliationColor(affiliation)} />,
        };
    });
}

function listFormatOptions(_roster, catalog, t) {
    return [CLASSIC_FORMAT, ...sortEntries(catalog.rosterFormats)].map((format) => {
        const {maxCharacterCount, maxTacticCount, secureCrisisCount, extractCrisisCount, bannedCardIds, restrictedCardIds} = format;
        const counts = t('editor.formatCounts', {maxCharacterCount, maxTacticCount, secureCrisisCount, extractCrisisCount});
        const rules = joinDetails([
            t(format.enforcesTacticAffiliation ? 'editor.affiliatedTactics' : 'editor.anyTactics'),
            bannedCardIds.length > 0 && t('editor.bannedCount', {count: bannedCardIds.length}),
            restrictedCardIds.length > 0 && t('editor.restrictedCount', {count: restrictedCardIds.length}),
        ]);
        return {value: format.id, label: format.name, description: `${counts}\n${rules}`};
    });
}

const OPTION_LISTERS = {affiliationId: listAffiliationOptions, formatId: listFormatOptions};

/** The affiliation and format pickers. `openField` is the form field whose sheet is open, or null. */
export function RosterSettings({form, roster, openField, onOpenField}) {
    const {t} = useTranslation('rosters');
    const catalog = useSelector(selectCatalog);
    const {affiliation, format} = roster;
    const isFormatRetired = roster.problems.some(({code}) => code === 'format_retired');

    const renderChip = (field, label, dotColor) => (
        <Chip
            label={label}
            aria-label={t('editor.settingLabel', {setting: t(`editor.${field}`), value: label})}
            dotColor={dotColor}
            trailingIcon={ChevronDown}
            onPress={() => onOpenField(field)}
        />
    );

    return (
        <ChipGroup style={styles.chips}>
            {renderChip('affiliationId', affiliation?.name ?? t('noAffiliation'), affiliation && getAffiliationColor(affiliation))}
            {(catalog.rosterFormats.length > 0 || isFormatRetired) &&
                renderChip('formatId', isFormatRetired ? t('editor.retiredFormat') : t('formatName', {name: format.name}))}
            <OptionSheet
                isOpen={openField !== null}
                title={openField && t(`editor.${openField}`)}
                options={openField ? OPTION_LISTERS[openField](roster, catalog, t) : []}
                value={form.values[openField]}
                onChange={(value) => form.setField(openField, value)}
                onClose={() => onOpenField(null)}
            />
        </ChipGroup>
    );
}

const styles = StyleSheet.create({
    // A chip's touch target is taller than its pill.
    chips: {marginVertical: -5},
});
