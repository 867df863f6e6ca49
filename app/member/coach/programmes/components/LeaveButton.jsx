import SubmitButton from '../../../../../src/components/SubmitButton';
import { useServices } from '../../../../../src/context/ServicesContext';
import { useApiMutation } from '../../../../../src/hooks/useApiMutation';
import { useFeedback } from '../../../../../src/hooks/useFeedback';

export default function LeaveButton({ enrolment }) {
  const { api } = useServices();
  const { confirmAction } = useFeedback();
  const mutation = useApiMutation(() => api.enrolments.leaveProgramme(enrolment.id), {
    successMessage: 'You have left the programme',
    hasInlineError: true,
  });

  async function handlePress() {
    const isConfirmed = await confirmAction({
      title: 'Leave this programme?',
      message:
        'Tasks from the last 7 days still count towards your lifestyle score. If you join again, you will start from week 1.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed) {
      await mutation.mutate();
    }
  }

  return (
    <SubmitButton
      mutation={mutation}
      label="Leave programme"
      variant="secondary"
      onPress={handlePress}
    />
  );
}
