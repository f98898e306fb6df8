import orderBy from 'lodash/orderBy';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Chip} from 'app/components/Chip';
import {ChipGroup} from 'app/components/ChipGroup';
import {ColorDot} from 'app/components/ColorDot';
import {OptionSheet} from 'app/components/OptionSheet';
import {joinDetails} from 'app/i18n/describeEntry';
import {selectCatalog} from 'app/store/catalogSlice';
import {getAffiliationColor} from 'server/domain/artColors';
import {CLASSIC_FORMAT} from 'server/domain/rosterFormats';

/** The affiliations with the most characters in the roster come first. */
function listAffiliationOptions({sections}, catalog, t) {
    const countMembers = (affiliation) => sections.characters.filter(({entry}) => entry.affiliationIds.includes(affiliation?.id)).length;

    return [null, ...orderBy(catalog.affiliations, countMembers, 'desc')].map((affiliation) => ({
        value: affiliation?.id ?? null,
        label: affiliation?.name ?? t('noAffiliation'),
        description: countMembers(affiliation) > 0 && t('editor.memberCount', {count: countMembers(affiliation)}),
        leading: <ColorDot color={getAffiliationColor(affiliation)} />,
    }));
}

function listFormatOptions(catalog, t) {
    return [CLASSIC_FORMAT, ...catalog.rosterFormats].map((format) => {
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

    const renderSheet = (field, listOptions) => (
        <OptionSheet
            isOpen={openField === field}
            title={t(`editor.${field}`)}
            options={openField === field ? listOptions() : []}
            value={form.values[field]}
            onChange={(value) => form.setField(field, value)}
            onClose={() => onOpenField(null)}
        />
    );

    return (
        <ChipGroup style={styles.chips}>
            {renderChip('affiliationId', affiliation?.name ?? t('noAffiliation'), affiliation && getAffiliationColor(affiliation))}
            {(catalog.rosterFormats.length > 0 || isFormatRetired) &&
                renderChip('formatId', isFormatRetired ? t('editor.retiredFormat') : t('formatName', {name: format.name}))}
            {renderSheet('affiliationId', () => listAffiliationOptions(roster, catalog, t))}
            {renderSheet('formatId', () => listFormatOptions(catalog, t))}
        </ChipGroup>
    );
}

const styles = StyleSheet.create({
    // A chip's touch target is taller than its pill.
    chips: {marginVertical: -5},
});
