import { useController } from 'react-hook-form';

import { useServices } from '../../../src/context/ServicesContext';

/** Binds a group of checkboxes to an array field. controllerProps go to useController. */
export function useMultipleChoice(controllerProps) {
  const { haptics } = useServices();
  const { field, fieldState } = useController(controllerProps);
  const isSelected = (value) => field.value.includes(value);

  function toggleValue(value) {
    const otherValues = field.value.filter((selectedValue) => selectedValue !== value);
    haptics.playSelection();
    field.onChange(isSelected(value) ? otherValues : [...otherValues, value]);
  }

  return { isSelected, toggleValue, errorMessage: fieldState.error?.message };
}
