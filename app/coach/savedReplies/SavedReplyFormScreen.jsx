import { useForm } from 'react-hook-form';

import { MAX_MESSAGE_LENGTH } from '../../../domain/messages';
import Card from '../../../src/components/Card';
import FormTextField from '../../../src/components/form/FormTextField';
import Screen from '../../../src/components/Screen';
import SubmitButton from '../../../src/components/SubmitButton';
import { useServices } from '../../../src/context/ServicesContext';
import { useApiMutation } from '../../../src/hooks/useApiMutation';
import { useDiscardConfirmation } from '../../../src/hooks/useDiscardConfirmation';
import { useRecordId } from '../../../src/hooks/useRecordId';
import { validateText } from '../validateText';

export default function SavedReplyFormScreen() {
  const { api } = useServices();
  const id = useRecordId();
  const { control, formState, handleSubmit } = useForm({ defaultValues: { text: '' } });
  const closeScreen = useDiscardConfirmation(formState.isDirty);
  const save = useApiMutation(({ text }) => api.savedReplies.saveReply({ id, text: text.trim() }), {
    successMessage: 'Reply saved',
    onSuccess: () => closeScreen(),
    hasInlineError: true,
  });

  return (
    <Screen
      title="New saved reply"
      footer={<SubmitButton mutation={save} onPress={handleSubmit(save.mutate)} />}
    >
      <Card>
        <FormTextField
          control={control}
          name="text"
          label="Reply"
          hint="Only you see your saved replies."
          multiline
          autoFocus
          validate={(text) => validateText(text, MAX_MESSAGE_LENGTH)}
        />
      </Card>
    </Screen>
  );
}
