import {Section} from 'app/components/Section';
import {SegmentedControl} from 'app/components/SegmentedControl';

/** A labelled choice of one of `values`. */
export function SegmentedField({label, values, getValueLabel, value, onChange}) {
    const options = values.map((optionValue) => ({value: optionValue, label: getValueLabel(optionValue)}));

    return (
        <Section title={label}>
            <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
        </Section>
    );
}
