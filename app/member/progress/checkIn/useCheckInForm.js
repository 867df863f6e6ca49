import { useForm } from 'react-hook-form';

import { useServices } from '../../../../src/context/ServicesContext';
import { useApiMutation } from '../../../../src/hooks/useApiMutation';

const EMPTY_ANSWERS = { sleep: null, stress: null, social: null };

/** Corrects storedCheckIn or, without one, saves a check-in that the server dates today. */
export function useCheckInForm({ storedCheckIn, onSaved } = {}) {
  const { api } = useServices();
  const { control, formState, handleSubmit } = useForm({
    values: storedCheckIn ?? EMPTY_ANSWERS,
  });
  const save = useApiMutation(api.checkIns.saveCheckIn, {
    hasInlineError: true,
    successMessage: 'Check-in saved',
    onSuccess: onSaved,
  });

  return { control, isDirty: formState.isDirty, save, submitForm: handleSubmit(save.mutate) };
}
