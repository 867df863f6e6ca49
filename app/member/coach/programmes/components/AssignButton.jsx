import { useNavigation } from '@react-navigation/native';

import Notice from '../../../../../src/components/Notice';
import SubmitButton from '../../../../../src/components/SubmitButton';
import { useServices } from '../../../../../src/context/ServicesContext';
import { useViewedMember } from '../../../../../src/context/ViewedMemberContext';
import { useApiMutation } from '../../../../../src/hooks/useApiMutation';
import { useRecordId } from '../../../../../src/hooks/useRecordId';

function RecommendButton({ programme }) {
  const navigation = useNavigation();
  const { api } = useServices();
  const { memberId } = useViewedMember();
  const id = useRecordId();
  const text = `When you have finished your current programme, try “${programme.title}”.`;
  const mutation = useApiMutation(
    () =>
      api.recommendations.saveRecommendation({ id, pillar: programme.pillar, text }, { memberId }),
    {
      successMessage: 'Recommendation sent',
      onSuccess: () => navigation.goBack(),
      hasInlineError: true,
    },
  );

  return (
    <SubmitButton mutation={mutation} label="Recommend it instead" onPress={mutation.mutate} />
  );
}

export default function AssignButton({ programme }) {
  const { api } = useServices();
  const { memberId } = useViewedMember();
  const id = useRecordId();
  const mutation = useApiMutation(
    () => api.enrolments.joinProgramme({ id, programmeId: programme.id }, { memberId }),
    { successMessage: 'Programme assigned', hasInlineError: true },
  );

  if (mutation.error?.code === 'programme_active') {
    return (
      <>
        <Notice
          tone="warning"
          message="This member is already following a programme, and can follow only one at a time."
        />
        <RecommendButton programme={programme} />
      </>
    );
  }
  return <SubmitButton mutation={mutation} label="Assign programme" onPress={mutation.mutate} />;
}
