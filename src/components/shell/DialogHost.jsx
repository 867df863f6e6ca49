import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import Button from '../Button';
import Dialog from '../Dialog';
import Text from '../Text';

export default function DialogHost() {
  const { dialog, closeDialog } = useStore(useServices().feedbackStore);

  if (!dialog) {
    return null;
  }
  return (
    <Dialog title={dialog.title} onDismiss={() => closeDialog(null)}>
      <Text>{dialog.message}</Text>
      {dialog.choices.map(({ label, value, variant }) => (
        <Button key={label} label={label} variant={variant} onPress={() => closeDialog(value)} />
      ))}
    </Dialog>
  );
}
