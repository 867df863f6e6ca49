import BirthDateField from './BirthDateField';
import HeightField from './HeightField';
import RequiredChoiceField from './RequiredChoiceField';
import { MAX_DISPLAY_NAME_LENGTH, SEX_LABELS, SEXES } from '../../../domain/profile';
import FormTextField from '../../../src/components/form/FormTextField';
import Section from '../../../src/components/Section';

const NAME_LABEL = 'Name (optional)';
const SEX_OPTIONS = SEXES.map((value) => ({ value, label: SEX_LABELS[value] }));

export default function BasicsFields({ control }) {
  return (
    <>
      <Section title={NAME_LABEL}>
        <FormTextField
          control={control}
          name="displayName"
          label={NAME_LABEL}
          isLabelHidden
          hint="What your coach should call you."
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
        />
      </Section>
      <Section title="Sex">
        <RequiredChoiceField
          control={control}
          name="sex"
          label="Sex"
          options={SEX_OPTIONS}
          requiredMessage="Choose one of these."
        />
      </Section>
      <Section title="Date of birth">
        <BirthDateField control={control} />
      </Section>
      <Section title="Height">
        <HeightField control={control} />
      </Section>
    </>
  );
}
