import { useNavigation } from '@react-navigation/native';

import Button from '../../../../../src/components/Button';
import { useIsOnline } from '../../../../../src/hooks/useDeviceState';

/** Opens the form for a private dish, with name filled in. */
export default function AddDishButton({ meal, name = '', variant }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <Button
      label="Add your own dish"
      icon="add"
      variant={variant}
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('PrivateDishForm', { meal, name })}
    />
  );
}
