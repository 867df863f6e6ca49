import SubmitButton from '../../../../../src/components/SubmitButton';
import { useServices } from '../../../../../src/context/ServicesContext';
import { useApiMutation } from '../../../../../src/hooks/useApiMutation';
import { useFeedback } from '../../../../../src/hooks/useFeedback';
import { useRecordId } from '../../../../../src/hooks/useRecordId';

const MESSAGES_BY_CODE = {
  programme_active: 'You are already following a programme. Leave it before you join another.',
};

/** With an activeEnrolment in another programme, it asks to leave that one first. */
export default function JoinButton({ label, programme, activeEnrolment }) {
  const { api } = useServices();
  const { confirmAction } = useFeedback();
  const id = useRecordId();

  async function joinProgramme() {
    if (activeEnrolment) {
      await api.enrolments.leaveProgramme(activeEnrolment.id);
    }
    await api.enrolments.joinProgramme({ id, programmeId: programme.id });
  }

  const mutation = useApiMutation(joinProgramme, {
    successMessage: 'You have joined the programme',
    messagesByCode: MESSAGES_BY_CODE,
    hasInlineError: true,
  });

  function confirmSwitch() {
    return confirmAction({
      title: `Leave “${activeEnrolment.programmeTitle}” first?`,
      message:
        'You can follow one programme at a time. If you go back to it later, you will start from week 1.',
      confirmLabel: 'Leave and join',
      isDestructive: true,
    });
  }

  async function handlePress() {
    if (!activeEnrolment || (await confirmSwitch())) {
      await mutation.mutate();
    }
  }

  return <SubmitButton mutation={mutation} label={label} onPress={handlePress} />;
}
