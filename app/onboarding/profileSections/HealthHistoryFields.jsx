import RequiredChoiceField from './RequiredChoiceField';
import { useMultipleChoice } from './useMultipleChoice';
import { CONDITION_LABELS, CONDITIONS } from '../../../domain/profile';
import ChoiceCard from '../../../src/components/ChoiceCard';
import Section from '../../../src/components/Section';
import Text from '../../../src/components/Text';

const SMOKER_LABEL = 'Do you smoke?';
const SMOKER_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export default function HealthHistoryFields({ control }) {
  const { isSelected, toggleValue } = useMultipleChoice({ control, name: 'conditions' });

  return (
    <>
      <Section title={SMOKER_LABEL}>
        <RequiredChoiceField
          control={control}
          name="smoker"
          label={SMOKER_LABEL}
          options={SMOKER_OPTIONS}
          requiredMessage="Choose yes or no."
        />
      </Section>
      <Section title="Do any of these apply to you?">
        <Text variant="secondary">Choose all that apply, or none.</Text>
        {CONDITIONS.map((condition) => (
          <ChoiceCard
            key={condition}
            role="checkbox"
            label={CONDITION_LABELS[condition]}
            isSelected={isSelected(condition)}
            onPress={() => toggleValue(condition)}
          />
        ))}
      </Section>
    </>
  );
}
