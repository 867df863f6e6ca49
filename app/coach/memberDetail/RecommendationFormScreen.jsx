import { useController, useForm } from 'react-hook-form';

import { MAX_RECOMMENDATION_LENGTH } from '../../../domain/coachRecommendations';
import { PILLAR_LABELS, PILLARS } from '../../../domain/profile';
import Card from '../../../src/components/Card';
import ChipSelect from '../../../src/components/ChipSelect';
import Field from '../../../src/components/form/Field';
import FormTextField from '../../../src/components/form/FormTextField';
import MemberScreen from '../../../src/components/MemberScreen';
import SubmitButton from '../../../src/components/SubmitButton';
import { useServices } from '../../../src/context/ServicesContext';
import { useViewedMember } from '../../../src/context/ViewedMemberContext';
import { useApiMutation } from '../../../src/hooks/useApiMutation';
import { useDiscardConfirmation } from '../../../src/hooks/useDiscardConfirmation';
import { useRecordId } from '../../../src/hooks/useRecordId';
import { validateText } from '../validateText';

const PILLAR_OPTIONS = PILLARS.map((pillar) => ({ value: pillar, label: PILLAR_LABELS[pillar] }));

export default function RecommendationFormScreen({ navigation }) {
  const { api } = useServices();
  const { member, memberId } = useViewedMember();
  const id = useRecordId();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { pillar: member.goals[0] ?? PILLARS[0], text: '' },
  });
  const { value: pillar, onChange: changePillar } = useController({
    control,
    name: 'pillar',
  }).field;
  const closeScreen = useDiscardConfirmation(formState.isDirty);
  const showPlan = () => navigation.popTo('MemberDetail', { segment: 'plan' });
  const save = useApiMutation(
    (values) =>
      api.recommendations.saveRecommendation(
        { id, pillar: values.pillar, text: values.text.trim() },
        { memberId },
      ),
    {
      successMessage: 'Recommendation sent',
      onSuccess: () => closeScreen({ navigate: showPlan }),
      hasInlineError: true,
    },
  );

  return (
    <MemberScreen
      title="Add recommendation"
      footer={
        <SubmitButton
          label="Send recommendation"
          mutation={save}
          onPress={handleSubmit(save.mutate)}
        />
      }
    >
      <Card>
        <Field label="Area">
          <ChipSelect
            label="Area"
            options={PILLAR_OPTIONS}
            value={pillar}
            onChange={changePillar}
          />
        </Field>
        <FormTextField
          control={control}
          name="text"
          label="Recommendation"
          hint="One small step that the member can tick off."
          multiline
          validate={(text) => validateText(text, MAX_RECOMMENDATION_LENGTH)}
        />
      </Card>
    </MemberScreen>
  );
}
