import {useTranslation} from 'react-i18next';
import {CheckMark} from 'app/components/CheckMark';
import {ListRow} from 'app/components/ListRow';
import {Panel} from 'app/components/Panel';
import {Text} from 'app/components/Text';
import {REPORT_REASONS} from 'server/domain/reportReasons';

export function ReportReasons({value, isDisabled, onChange}) {
    const {t} = useTranslation('sharing');

    return (
        <>
            <Text color="textSecondary">{t('report.prompt')}</Text>
            <Panel role="radiogroup" aria-label={t('report.reason')}>
                {REPORT_REASONS.map((reason) => (
                    <ListRow
                        key={reason}
                        role="radio"
                        aria-checked={reason === value}
                        title={t(`report.reasons.${reason}.title`)}
                        subtitle={t(`report.reasons.${reason}.hint`)}
                        trailing={<CheckMark isRound isChecked={reason === value} />}
                        isDisabled={isDisabled}
                        onPress={() => onChange(reason)}
                    />
                ))}
            </Panel>
        </>
    );
}
