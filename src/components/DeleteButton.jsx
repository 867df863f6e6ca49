import IconButton from './IconButton';
import { useApiMutation } from '../hooks/useApiMutation';
import { useFeedback } from '../hooks/useFeedback';

/** Asks, then calls deleteRecord. recordName completes "Delete this …?". */
export default function DeleteButton({ recordName, deleteRecord, onDeleted }) {
  const { confirmAction } = useFeedback();
  const deletion = useApiMutation(deleteRecord, {
    successMessage: 'Deleted',
    onSuccess: onDeleted,
  });

  async function handlePress() {
    const isConfirmed = await confirmAction({
      title: `Delete this ${recordName}?`,
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.mutate();
    }
  }

  return (
    <IconButton
      icon="trash-outline"
      label={`Delete ${recordName}`}
      tone="danger"
      isDisabled={deletion.isDisabled}
      onPress={handlePress}
    />
  );
}
